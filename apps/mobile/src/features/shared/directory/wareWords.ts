import { wareTags, type MapVendor, type Ware, type WareTag } from '@card-show/core';

import { i18n } from '../../../lib/i18n';

const isTag = (ware: Ware): ware is WareTag => wareTags.some((tag) => tag === ware);

export const wareLabel = (ware: Ware): string =>
  isTag(ware) ? i18n.t(`directory:tags.${ware}`) : i18n.t(`search:categories.${ware}`);

export const wareOption = (value: Ware): { value: Ware; label: string } => ({ value, label: wareLabel(value) });

export const sellsLine = (sells: Ware[] = []): string => sells.map(wareLabel).join(', ');

export const sellersOf = (ware: Ware, vendors: MapVendor[]): MapVendor[] =>
  vendors.filter(({ sells }) => sells?.includes(ware));
