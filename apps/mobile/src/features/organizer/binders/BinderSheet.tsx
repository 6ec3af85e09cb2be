import { binderDraftSchema, type Binder, type BinderDraft } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  FormNotice,
  FormText,
  Inline,
  Question,
  Sheet,
  submitEdit,
  useSchemaForm,
} from '../../../components/ui';
import { useCreateOnce } from '../../../hooks/useCreateOnce';
import {
  useAddBinderMutation,
  useBindersQuery,
  useChangeBinderMutation,
  useRemoveBinderMutation,
} from '../../../store/endpoints/floor';

interface Props {
  showId: string;
  /** Left out to add one. */
  binder?: Binder;
  /** The show's regions so far, offered as shortcuts. */
  regions: string[];
  onClose: () => void;
}

const MAX_SHORTCUTS = 12;

const valuesOf = (binder?: Binder): BinderDraft => ({
  title: binder?.title ?? '',
  region: binder?.region ?? '',
  table: binder?.table ?? '',
});

export function BinderSheet(props: Props): ReactElement {
  const { t } = useTranslation('floor', { keyPrefix: 'binders' });
  const { binder, onClose } = props;
  const [removing, setRemoving] = useState(false);
  const title = binder && removing ? t('removeTitle', { title: binder.title }) : t(binder ? 'edit' : 'add');
  return (
    <Sheet visible title={title} onClose={onClose}>
      <BinderForm {...props} removing={removing} onRemoving={setRemoving} />
    </Sheet>
  );
}

function BinderForm(props: Props & { removing: boolean; onRemoving: (removing: boolean) => void }): ReactElement {
  const { showId: id, binder, regions, onClose, removing, onRemoving } = props;
  const { t } = useTranslation(['floor', 'common']);
  const { refetch } = useBindersQuery({ params: { id } });
  const [add] = useAddBinderMutation();
  const [change] = useChangeBinderMutation();
  const [remove] = useRemoveBinderMutation();
  const createOnce = useCreateOnce();
  const form = useSchemaForm(binderDraftSchema, valuesOf(binder));
  const { isSubmitting } = form.formState;

  async function fetchSaved(): Promise<BinderDraft | undefined> {
    const saved = binder && (await refetch().unwrap()).binders.find((each) => each.id === binder.id);
    return saved && valuesOf(saved);
  }
  const submit = submitEdit(form, binderDraftSchema, fetchSaved, async (values, changes) => {
    const update = (binderId: string): ReturnType<typeof change> => change({ params: { id, binderId }, body: changes });
    await (binder ? update(binder.id).unwrap() : createOnce(values, (body) => add({ params: { id }, body }), update));
    onClose();
  });

  if (removing && binder) {
    return (
      <Question
        body={t('binders.removeBody')}
        confirmLabel={t('binders.remove')}
        onConfirm={() =>
          remove({ params: { id, binderId: binder.id } })
            .unwrap()
            .then(onClose)
        }
        onClose={() => onRemoving(false)}
      />
    );
  }
  return (
    <>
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
      {binder && <Button kind="quiet" label={t('binders.remove')} onPress={() => onRemoving(true)} />}
    </>
  );
}
