import type { Booth, Floor } from '@card-show/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Stack, Text } from '../../../components/ui';
import { FloorPlan, INSET_PLAN } from '../../shared/floorPlan/FloorPlan';
import { marksOn, placedTables } from '../../shared/floorPlan/marks';
import { tablesLine } from '../../shared/floorPlan/words';

interface Props {
  booth: Booth;
  floor: (Floor & { vendors: Booth[] }) | undefined;
  /** False for a business that a visitor picked from the list. */
  own: boolean;
}

/** A vendor's tables in large type, and where they stand. */
export function BoothPlan({ booth, floor, own }: Props): ReactElement {
  const { t } = useTranslation('floor');
  const { pins, marks } = useMemo(() => {
    const tables = floor ? placedTables(floor, booth.tables) : [];
    const all = marksOn(tables, { icon: 'storefront', tone: 'accent' }, (label) =>
      t(own ? 'plan.yours' : 'plan.chosen', { label }),
    );
    return { pins: all.slice(0, 1), marks: all.slice(1) };
  }, [floor, booth.tables, own, t]);
  const focus = pins[0]?.table;
  const missing =
    booth.tables.length === 0 ? t('booth.noTableHint') : floor && !focus ? t('booth.notOnPlan') : undefined;

  return (
    <>
      <Stack gap="xs">
        <Text tone="soft">{booth.businessName}</Text>
        <Text role="heading" aria-level={2} size="headline" maxFontSizeMultiplier={1.5}>
          {tablesLine(booth.tables, Infinity)}
        </Text>
      </Stack>
      <Notice tone="neutral" message={missing} />
      {floor && (focus || floor.floorPlan) && <FloorPlan {...{ floor, pins, marks, focus }} style={INSET_PLAN} />}
    </>
  );
}
