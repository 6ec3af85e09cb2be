import { categories, wares, wareTags, type Ware } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../../components/ui';
import { wareOption } from './wareWords';

export function SellsField({
  value = [],
  onChange,
}: {
  value?: Ware[];
  onChange: (sells: Ware[]) => void;
}): ReactElement {
  const { t } = useTranslation('directory');
  const toggle = (tapped: Ware): void => onChange(wares.filter((ware) => value.includes(ware) !== (ware === tapped)));
  return (
    <>
      <ChoiceRow label={t('categories')} options={categories.map(wareOption)} value={value} onChange={toggle} />
      <ChoiceRow label={t('tagsLabel')} options={wareTags.map(wareOption)} value={value} onChange={toggle} />
    </>
  );
}
