import type { SheetChoice } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../../components/ui';

/** Shows nothing for a CSV, or a workbook of one sheet. */
export function SheetChooser({
  choice,
  onChoose,
}: {
  choice?: SheetChoice;
  onChoose(sheet: string): unknown;
}): ReactElement | null {
  const { t } = useTranslation('inventory');
  if (!choice || choice.sheets.length < 2) return null;
  return (
    <ChoiceRow
      label={t('sheet')}
      options={choice.sheets.map((name) => ({ value: name, label: name }))}
      value={choice.sheet}
      onChange={(sheet) => sheet !== choice.sheet && onChoose(sheet)}
    />
  );
}
