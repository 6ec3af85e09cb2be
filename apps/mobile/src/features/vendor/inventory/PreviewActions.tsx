import {
  HAND_LIST,
  listNameField,
  MAIN_LIST,
  STOCK_RULES,
  type ImportPreview,
  type ReplacedList,
} from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AskSheet,
  Button,
  ChoiceRow,
  Inline,
  Notice,
  Panel,
  showToast,
  Stack,
  SwitchRow,
  Text,
  TextField,
} from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { importMoved } from '../../../store/inventory/slices';
import { confirmImport } from '../../../store/inventory/importing';
import { ChooseFileButton } from './FileButtons';
import { counted } from './words';

/** Everything, a list of its own, or the list at this place in the preview's `replaces`. */
type Target = 'all' | 'new' | number;

function listFor(target: Target, newName: string, { replaces, ownLists = [] }: ImportPreview): string | undefined {
  if (target === 'new') return newName.trim();
  if (target !== 'all') return replaces[target]?.name;
  if (ownLists.length > 0) return undefined;
  const [first, ...others] = replaces;
  // A vendor's only file keeps its name and its price rule.
  return others.length === 0 && first?.name !== HAND_LIST ? first?.name : undefined;
}

/** The export of one list goes back under that list's name. */
function suggestName(fileName: string, { ownLists = [] }: ImportPreview): string {
  const [own, another] = ownLists;
  return own && !another ? own : fileName.replace(/\.\w+$/, '').slice(0, STOCK_RULES.listNameLength);
}

/** Imports at once where nothing can be lost, and otherwise asks first. */
export function PreviewActions({ fileName, preview }: { fileName: string; preview: ImportPreview }): ReactElement {
  const { t } = useTranslation(['inventory', 'common']);
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [target, setTarget] = useState<Target>('all');
  const [newName, setNewName] = useState(suggestName(fileName, preview));
  const [keepSold, setKeepSold] = useState(true);
  const [asking, setAsking] = useState(false);

  const lists = preview.replaces;
  const list = listFor(target, newName, preview);
  const nameError = listNameField.optional().safeParse(list).error?.issues[0]?.message;
  const isAtHome = useAppSelector(({ inventory }) =>
    inventory.lists?.some(
      ({ name, atShow }) => !atShow && name === (list ?? (preview.ownLists?.length ? null : MAIN_LIST)),
    ),
  );
  const replaced = lists.filter(({ name }) => name === (list ?? name));
  const fresh = counted(preview.rowCount);
  const old = replaced.map(({ name, itemCount }) => `${name} (${t('items', counted(itemCount))})`).join(', ');
  const outcome = old ? t('replace.body', { old, fresh: t('items', fresh), file: fileName }) : t('replace.nothing');

  async function confirm(): Promise<void> {
    await dispatch(confirmImport(preview.id, { list, keepSold }));
    showToast(t('imported', fresh), { tone: 'good' });
  }
  const addition = useTask(confirm, { inline: true });
  const options: { value: Target; label: string }[] = [
    { value: 'all', label: t('replace.all') },
    ...(lists.length > 1 ? lists.map(({ name }, value) => ({ value, label: t('replace.one', { name }) })) : []),
    { value: 'new', label: t('replace.new') },
  ];

  return (
    <Stack gap="md">
      {lists.length > 0 && preview.rowCount > 0 && (
        <Panel>
          <ChoiceRow label={t('replace.choice')} options={options} value={target} onChange={setTarget} />
          {target === 'new' && (
            <TextField label={t('replace.name')} value={newName} error={nameError} onChangeText={setNewName} />
          )}
          <Text size="detail">{outcome}</Text>
          <Notice tone="caution" icon="home-outline" message={isAtHome ? t('replace.atHome') : undefined} />
          <ChangesSinceImport replaced={replaced} keepSold={keepSold} onKeepSold={setKeepSold} />
        </Panel>
      )}
      <Notice message={addition.problem?.message} />
      <Inline wrap>
        <Button kind="secondary" label={t('common:cancel')} onPress={() => dispatch(importMoved(undefined))} />
        {preview.rowCount === 0 ? (
          <ChooseFileButton grow label={t('chooseAnother')} />
        ) : (
          <Button
            grow
            label={t('preview.import', fresh)}
            disabled={!online || !!nameError}
            busy={addition.busy}
            onPress={replaced.length === 0 ? addition.run : () => setAsking(true)}
          />
        )}
      </Inline>
      <AskSheet
        visible={asking}
        title={t(target === 'all' ? 'replace.title' : 'replace.listTitle')}
        body={outcome}
        confirmLabel={t(target === 'all' ? 'replace.confirm' : 'replace.listConfirm')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </Stack>
  );
}

function ChangesSinceImport(props: {
  replaced: ReplacedList[];
  keepSold: boolean;
  onKeepSold(keep: boolean): void;
}): ReactElement {
  const { replaced, keepSold, onKeepSold } = props;
  const { t } = useTranslation('inventory');
  const total = (of: 'soldQty' | 'repriced'): number => replaced.reduce((sum, list) => sum + list[of], 0);
  const sold = replaced.flatMap((list) => list.sold);
  const unnamed = total('soldQty') - sold.reduce((sum, { qty }) => sum + qty, 0);
  const names = sold.map((item) => (item.qty > 1 ? t('sale.several', item) : item.name));
  if (unnamed > 0) names.push(t('replace.more', counted(unnamed)));
  return (
    <>
      {total('repriced') > 0 && <Text size="detail">{t('replace.repriced', counted(total('repriced')))}</Text>}
      {sold.length > 0 && (
        <>
          <Notice
            tone="caution"
            message={t('replace.sold', { ...counted(total('soldQty')), names: names.join(', ') })}
          />
          <SwitchRow
            title={t('replace.keepSold')}
            detail={t(keepSold ? 'replace.keptSold' : 'replace.broughtBack')}
            value={keepSold}
            onChange={onKeepSold}
          />
        </>
      )}
    </>
  );
}
