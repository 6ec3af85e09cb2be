import { binderDraftSchema, type Binder } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  DiscardQuestion,
  FormNotice,
  FormText,
  Inline,
  Question,
  Sheet,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { useAddBinderMutation, useChangeBinderMutation, useRemoveBinderMutation } from '../../../store/endpoints/floor';

interface Props {
  showId: string;
  /** Left out to add one. */
  binder?: Binder;
  /** The show's regions so far, offered as shortcuts. */
  regions: string[];
  onClose: () => void;
}

const MAX_SHORTCUTS = 12;

export function BinderSheet({ showId: id, binder, regions, onClose }: Props): ReactElement {
  const { t } = useTranslation(['floor', 'common']);
  const [asking, setAsking] = useState<'remove' | 'discard'>();
  const [add] = useAddBinderMutation();
  const [change] = useChangeBinderMutation();
  const [remove] = useRemoveBinderMutation();
  const form = useSchemaForm(binderDraftSchema, {
    title: binder?.title ?? '',
    region: binder?.region ?? '',
    table: binder?.table ?? '',
  });
  const { isDirty, isSubmitting } = form.formState;
  const submit = submitWith(form, async (body) => {
    await (binder ? change({ params: { id, binderId: binder.id }, body }) : add({ params: { id }, body })).unwrap();
    onClose();
  });
  const back = (): void => setAsking(undefined);

  if (asking === 'discard') {
    return (
      <Sheet visible title={t('common:discard.title')} onClose={back}>
        <DiscardQuestion onDiscard={onClose} onKeep={back} />
      </Sheet>
    );
  }
  if (asking === 'remove' && binder) {
    const confirm = (): Promise<void> =>
      remove({ params: { id, binderId: binder.id } })
        .unwrap()
        .then(onClose);
    return (
      <Sheet visible title={t('binders.removeTitle', { title: binder.title })} onClose={back}>
        <Question
          body={t('binders.removeBody')}
          confirmLabel={t('binders.remove')}
          onConfirm={confirm}
          onClose={back}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title={t(binder ? 'binders.edit' : 'binders.add')}
      onClose={isDirty ? () => setAsking('discard') : onClose}
    >
      <FormText form={form} name="title" label={t('binders.title')} />
      <FormText form={form} name="region" label={t('binders.region')} />
      {regions.length > 0 && (
        <Inline wrap>
          {regions.slice(0, MAX_SHORTCUTS).map((region) => (
            <Chip
              key={region}
              label={region}
              onPress={() => form.setValue('region', region, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Inline>
      )}
      <FormText
        form={form}
        name="table"
        label={t('binders.table')}
        hint={t('binders.tableHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormNotice form={form} />
      <Button label={t('common:save')} busy={isSubmitting} onPress={submit} />
      {binder && <Button kind="quiet" label={t('binders.remove')} onPress={() => setAsking('remove')} />}
    </Sheet>
  );
}
