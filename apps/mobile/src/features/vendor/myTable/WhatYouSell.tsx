import { sellsSchema, type Ware } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormNotice, ItemRow, Sheet, submitWith, useSchemaForm } from '../../../components/ui';
import { useSaySellsMutation } from '../../../store/endpoints/roster';
import { SellsField } from '../../shared/directory/SellsField';
import { sellsLine } from '../../shared/directory/wareWords';

interface Props {
  showId: string;
  sells: Ware[] | undefined;
}

/** A row for a Panel, which opens the sheet that changes it. */
export function WhatYouSell(props: Props): ReactElement {
  const { t } = useTranslation('directory');
  const [editing, setEditing] = useState(false);
  const close = (): void => setEditing(false);
  return (
    <>
      <ItemRow
        icon="pricetags-outline"
        title={t('own')}
        detail={sellsLine(props.sells) || t('ownHint')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <Sheet visible title={t('own')} onClose={close}>
          <SellsForm {...props} onDone={close} />
        </Sheet>
      )}
    </>
  );
}

function SellsForm({ showId, sells = [], onDone }: Props & { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [saySells] = useSaySellsMutation();
  const form = useSchemaForm(sellsSchema, { sells });
  const { value, onChange } = useController({ control: form.control, name: 'sells' }).field;
  const save = submitWith(form, async (body) => {
    await saySells({ params: { id: showId }, body }).unwrap();
    onDone();
  });
  return (
    <>
      <SellsField value={value} onChange={onChange} />
      <FormNotice form={form} />
      <Button label={t('save')} busy={form.formState.isSubmitting} onPress={save} />
    </>
  );
}
