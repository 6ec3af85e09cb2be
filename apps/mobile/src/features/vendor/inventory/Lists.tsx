import { IMPORT_RULES } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Inline, Panel, Question, Sheet, SwitchRow, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { joinFacts } from '../../../lib/cardLabel';
import { formatDayAndTime } from '../../../lib/format';
import type { HeldList } from '../../../store/inventory/selectors';
import { editList, removeList } from '../../../store/inventory/thunks';
import { ExportButton, TemplateButton } from './FileButtons';
import { NeedsConnection, type ButtonLook } from './parts';
import { PriceRuleForm } from './PriceRuleForm';
import { counted, usePriceLabel } from './words';

interface ListStep {
  action: 'rule' | 'remove';
  list: HeldList;
}

/** One sheet holds the lists and each step that follows, as iOS shows one sheet at a time. */
export function ListsButton({ lists, ...look }: ButtonLook & { lists: HeldList[] }): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const [step, setStep] = useState<ListStep>();
  const back = (): void => setStep(undefined);
  const fitsOneFile = lists.reduce((sum, { itemCount }) => sum + itemCount, 0) <= IMPORT_RULES.maxStockRows;
  return (
    <>
      <Button {...look} label={t('lists.title')} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={step ? t(`lists.${step.action}Title`, { name: step.list.name }) : t('lists.title')}
        onClose={step ? back : () => setOpen(false)}
      >
        {step?.action === 'rule' && <PriceRuleForm list={step.list} onSaved={back} />}
        {step?.action === 'remove' && (
          <Question
            body={t('lists.removeBody', counted(step.list.itemCount))}
            confirmLabel={t('lists.removeConfirm')}
            onConfirm={() => dispatch(removeList(step.list.name))}
            onClose={back}
          />
        )}
        {!step && (
          <>
            <NeedsConnection />
            {lists.map((list) => (
              <ListCard key={list.name} list={list} onStep={(action) => setStep({ action, list })} />
            ))}
            {lists.length > 1 && <ExportButton kind="secondary" label={t('lists.exportAll')} />}
            {!fitsOneFile && (
              <Text size="detail" tone="soft">
                {t('lists.tooLongToImport')}
              </Text>
            )}
            <TemplateButton />
          </>
        )}
      </Sheet>
    </>
  );
}

function ListCard({ list, onStep }: { list: HeldList; onStep(action: ListStep['action']): void }): ReactElement {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const priceLabel = usePriceLabel();
  const online = useOnline();
  const { name, priceRule: rule, importedAt } = list;
  const bring = useTask((atShow: boolean) => dispatch(editList(name, { atShow })));
  const look = { kind: 'secondary', size: 'small', disabled: !online } as const;
  const named = (action: 'rule' | 'export' | 'remove'): { label: string; spoken: string } => ({
    label: t(`lists.${action}`),
    spoken: `${t(`lists.${action}`)}: ${name}`,
  });
  return (
    <Panel gap="xs">
      <View>
        <Text medium>{name}</Text>
        <Text size="detail" tone="soft">
          {joinFacts(
            t('items', counted(list.itemCount)),
            importedAt && t('importedAt', { time: formatDayAndTime(importedAt) }),
          )}
        </Text>
        {rule && (
          <Text size="detail" tone="accent">
            {joinFacts(
              t('rule.share', rule),
              rule.step > 0 && t('rule.roundedTo', { step: priceLabel(rule.step) }),
              rule.minimum > 0 && t('rule.atLeast', { minimum: priceLabel(rule.minimum) }),
            )}
          </Text>
        )}
      </View>
      <SwitchRow
        title={t('lists.bring')}
        detail={t(list.atShow ? 'lists.brought' : 'lists.left')}
        value={list.atShow}
        disabled={!online}
        onChange={bring.run}
      />
      <Inline wrap>
        {!!importedAt && <Button {...look} {...named('rule')} onPress={() => onStep('rule')} />}
        <ExportButton {...look} {...named('export')} list={name} />
        <Button {...look} {...named('remove')} onPress={() => onStep('remove')} />
      </Inline>
    </Panel>
  );
}
