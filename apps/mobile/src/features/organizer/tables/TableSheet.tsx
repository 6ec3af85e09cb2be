import { tableLabelSchema, type Layout, type Table } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormNotice,
  FormText,
  Inline,
  Question,
  Sheet,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { useRemoveTablesMutation, useRenameTableMutation } from '../../../store/endpoints/floor';
import { isPlaced } from '../../shared/floorPlan/geometry';
import { tablesLine } from '../../shared/floorPlan/words';
import { Holders } from './Holders';

interface Props {
  showId: string;
  table: Table;
  vendors: Layout['vendors'];
  onMove: () => void;
  onClose: () => void;
}

export function TableSheet({ showId, table, vendors, onMove, onClose }: Props): ReactElement {
  const { t } = useTranslation('floor');
  const [step, setStep] = useState<'rename' | 'remove'>();
  const [remove] = useRemoveTablesMutation();
  const back = (): void => setStep(undefined);
  const small = { kind: 'secondary', size: 'small' } as const;
  const { label } = table;

  return (
    <Sheet
      visible
      title={step === 'remove' ? t('editor.removeTitle', { label }) : tablesLine([label])}
      onClose={onClose}
    >
      {step === 'rename' && <Rename showId={showId} table={table} onDone={back} />}
      {step === 'remove' && (
        <Question
          body={t('editor.removeBody')}
          confirmLabel={t('editor.removeConfirm')}
          onConfirm={() =>
            remove({ params: { id: showId }, body: { tableIds: [table.id] } })
              .unwrap()
              .then(onClose)
          }
          onClose={back}
        />
      )}
      {!step && (
        <>
          <Inline wrap>
            <Button {...small} label={t(isPlaced(table) ? 'editor.move' : 'editor.place')} onPress={onMove} />
            <Button {...small} label={t('editor.rename')} onPress={() => setStep('rename')} />
            <Button {...small} label={t('editor.remove')} onPress={() => setStep('remove')} />
          </Inline>
          <Holders {...{ showId, table, vendors }} />
        </>
      )}
    </Sheet>
  );
}

function Rename({ showId, table, onDone }: Pick<Props, 'showId' | 'table'> & { onDone: () => void }): ReactElement {
  const { t } = useTranslation(['floor', 'common']);
  const [rename] = useRenameTableMutation();
  const form = useSchemaForm(tableLabelSchema, { label: table.label });
  const { isDirty } = form.formState;
  const submit = submitWith(form, async (body) => {
    if (isDirty) await rename({ params: { id: showId, tableId: table.id }, body }).unwrap();
    onDone();
  });
  return (
    <>
      <FormText
        form={form}
        name="label"
        label={t('editor.label')}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormNotice form={form} />
      <Button label={t('common:save')} busy={form.formState.isSubmitting} onPress={submit} />
      <Button kind="secondary" label={t('common:cancel')} onPress={onDone} />
    </>
  );
}
