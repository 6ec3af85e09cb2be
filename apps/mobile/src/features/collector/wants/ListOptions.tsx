import { choicesFor, copiesStillWanted, countCards, wantListText, type Want } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceRow, IconButton, ItemRow, Question, Sheet, showToast } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { categoryLabel } from '../../../lib/cardLabel';
import { copyText } from '../../../services/clipboard';
import { changeWants } from '../../../store/wants/commands';

const idsOf = (wants: Want[]): string[] => wants.map(({ id }) => id);
const conditionsOf = ({ card }: Want): string[] => choicesFor(card.category).conditions;

/** One row for each hobby's scale that the list uses. A slab has a grade in place of a condition. */
function LowestCondition({ wants }: { wants: Want[] }): ReactElement[] {
  const { t } = useTranslation(['wants', 'pings']);
  const dispatch = useAppDispatch();
  const raw = wants.filter(({ grade, minGrade }) => !grade && !minGrade);
  const scales = [...new Set(raw.map(conditionsOf))];
  return scales.map((scale) => {
    const onScale = raw.filter((want) => conditionsOf(want) === scale);
    const games = [...new Set(onScale.map(({ card }) => categoryLabel(card.category)))].join(', ');
    const [shared, ...others] = new Set(onScale.map(({ condition }) => condition));
    return (
      <ChoiceRow<string | null>
        key={games}
        label={scales.length > 1 ? t('options.conditionFor', { games }) : t('options.condition')}
        options={[{ value: null, label: t('pings:composer.any') }, ...scale.map((value) => ({ value, label: value }))]}
        value={others.length > 0 ? undefined : shared}
        onChange={(condition) => dispatch(changeWants.queue({ ids: idsOf(onScale), condition }))}
      />
    );
  });
}

/** The header's button, and its sheet of what can be done to the whole list. */
export function ListOptions({ wants }: { wants: Want[] }): ReactElement {
  const { t } = useTranslation('wants', { keyPrefix: 'options' });
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'title' | 'removeTicked' | 'removeAll'>();
  const close = (): void => setStep(undefined);
  const ticked = wants.filter((want) => copiesStillWanted(want) === 0);
  const removed = step === 'removeAll' ? wants : ticked;
  const copy = useTask(async () => {
    await copyText(wantListText(wants));
    close();
    showToast(t('copied'), { tone: 'good' });
  });

  return (
    <>
      <IconButton icon="ellipsis-horizontal" tone="white" label={t('title')} onPress={() => setStep('title')} />
      {step && (
        <Sheet visible title={t(step)} onClose={close}>
          {step === 'title' ? (
            <>
              <LowestCondition wants={wants} />
              <View>
                {ticked.length < wants.length && (
                  <ItemRow icon="copy-outline" title={t('copy')} detail={t('copyDetail')} onPress={copy.run} />
                )}
                {ticked.length > 0 && (
                  <ItemRow icon="checkmark-done" title={t('removeTicked')} onPress={() => setStep('removeTicked')} />
                )}
                <ItemRow danger icon="trash-outline" title={t('removeAll')} onPress={() => setStep('removeAll')} />
              </View>
            </>
          ) : (
            <Question
              body={t('removeBody', { count: countCards(removed) })}
              confirmLabel={t(step)}
              onConfirm={() => dispatch(changeWants.queue({ ids: idsOf(removed), remove: true }))}
              onClose={close}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
