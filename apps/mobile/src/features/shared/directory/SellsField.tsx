import { categories, wares, wareTags, type Ware } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '../../../components/ui';
import { wareOption } from './wareWords';

interface Props {
  value?: Ware[];
  onChange: (sells: Ware[]) => void;
  /** Two lines that scroll, for a form that has other fields. */
  scroll?: boolean;
}

export function SellsField({ value = [], onChange, scroll }: Props): ReactElement {
  const { t } = useTranslation('directory');
  const toggle = (tapped: Ware): void => onChange(wares.filter((ware) => value.includes(ware) !== (ware === tapped)));
  return (
    <>
      <ChoiceRow
        scroll={scroll}
        label={t('categories')}
        options={categories.map(wareOption)}
        value={value}
        onChange={toggle}
      />
      <ChoiceRow
        scroll={scroll}
        label={t('tagsLabel')}
        options={wareTags.map(wareOption)}
        value={value}
        onChange={toggle}
      />
    </>
  );
}
