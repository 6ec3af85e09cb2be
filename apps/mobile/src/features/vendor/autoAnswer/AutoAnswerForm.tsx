import type { AutoAnswer } from '@card-show/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import {
  Button,
  FormNotice,
  FormText,
  Sheet,
  Stack,
  submitWith,
  SwitchRow,
  Text,
  useSchemaForm,
} from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useTypedPrice } from '../../../hooks/useTypedPrice';
import { priceText } from '../../../lib/typedPrice';
import { selectAutoAnswer } from '../../../store/autoAnswer/slice';
import { saveAutoAnswer } from '../../../store/autoAnswer/sync';
import { selectStock } from '../../../store/inventory/selectors';
import { NeedsConnection } from '../inventory/parts';
import { PRICE_INPUT } from '../inventory/typedFields';
import { describeCoverage } from './coverage';

export function AutoAnswerSheet({ visible, onClose }: { visible: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation('offers');
  const saved = useAppSelector(selectAutoAnswer);
  return (
    <Sheet visible={visible} title={t('auto.title')} onClose={onClose}>
      <NeedsConnection />
      {saved && <AutoAnswerForm saved={saved} />}
    </Sheet>
  );
}

/** The switch takes effect at once, together with any choice that is not saved yet. */
export function AutoAnswerForm({ saved }: { saved: AutoAnswer }): ReactElement {
  const { maxPrice, dealers, unpriced } = saved;
  const [unfolded, setUnfolded] = useState(maxPrice !== null || dealers || unpriced);
  // The key starts the form afresh after a save, here or on another device.
  return (
    <Choices
      key={[maxPrice, dealers, unpriced].join()}
      saved={saved}
      onUnfold={unfolded ? undefined : () => setUnfolded(true)}
    />
  );
}

function Choices({ saved, onUnfold }: { saved: AutoAnswer; onUnfold?: () => void }): ReactElement {
  const { t } = useTranslation('offers');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const schema = z.object({ maxPrice: useTypedPrice(), dealers: z.boolean(), unpriced: z.boolean() });
  const form = useSchemaForm(schema, {
    maxPrice: priceText(saved.maxPrice),
    dealers: saved.dealers,
    unpriced: saved.unpriced,
  });
  const { control, formState } = form;
  const typed = schema.safeParse(useWatch({ control })).data;
  const dealers = useController({ control, name: 'dealers' }).field;
  const unpriced = useController({ control, name: 'unpriced' }).field;
  const save = (on: boolean): Promise<void> =>
    submitWith(form, (choices) => dispatch(saveAutoAnswer({ ...choices, on })))();

  return (
    <Stack gap="md">
      <SwitchRow
        title={t('auto.switch')}
        detail={t('auto.disclosure')}
        value={saved.on}
        disabled={!online || formState.isSubmitting}
        onChange={save}
      />
      <Coverage {...saved} {...typed} />
      {onUnfold ? (
        <Button kind="secondary" size="small" label={t('auto.moreChoices')} onPress={onUnfold} />
      ) : (
        <>
          <FormText
            {...PRICE_INPUT}
            grow={false}
            form={form}
            name="maxPrice"
            label={t('auto.ceiling')}
            placeholder={t('auto.noCeiling')}
          />
          <View>
            <SwitchRow
              title={t('auto.askAtTable')}
              detail={t('auto.askAtTableDetail')}
              value={unpriced.value}
              onChange={unpriced.onChange}
            />
            <SwitchRow
              title={t('auto.dealers')}
              detail={t('auto.dealersDetail')}
              value={dealers.value}
              onChange={dealers.onChange}
            />
          </View>
          <Button
            label={t('auto.save')}
            disabled={!online || !formState.isDirty}
            busy={formState.isSubmitting}
            onPress={() => save(saved.on)}
          />
        </>
      )}
      <FormNotice form={form} />
    </Stack>
  );
}

function Coverage({ on, maxPrice, dealers, unpriced }: AutoAnswer): ReactElement | null {
  const lists = useAppSelector(selectStock);
  const words = useMemo(
    () => lists && describeCoverage(lists, { on, maxPrice, dealers, unpriced }),
    [lists, on, maxPrice, dealers, unpriced],
  );
  if (!words) return null;
  return (
    <View role="status">
      <Text medium>{words.covered}</Text>
      {!!words.leftOut && (
        <Text size="detail" tone="soft">
          {words.leftOut}
        </Text>
      )}
    </View>
  );
}
