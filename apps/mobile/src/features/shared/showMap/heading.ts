import type { MapVendor, PingResponse, ShowMap } from '@card-show/core';

import { i18n } from '../../../lib/i18n';
import { isPlaced, type PlacedTable } from '../floorPlan/geometry';
import { hasPlan } from '../floorPlan/marks';

/** Where the collector is walking to, as far as it is known. */
export interface Heading {
  businessName: string | undefined;
  label: string | undefined;
  /** Set when the table is on the plan. */
  table: PlacedTable | undefined;
  vendor: MapVendor | undefined;
  offer: PingResponse | undefined;
  /** What stands in the way, and what to do about it. */
  caution: string | undefined;
}

interface Known {
  vendorId?: string;
  tableId?: string;
  /** The ping's "have" answers, if the collector came from a ping. */
  offers?: PingResponse[];
  map?: ShowMap;
  /** The map was fetched after the screen opened. An older copy may predate the vendor's arrival or move. */
  fresh: boolean;
}

export function headingFor({ vendorId, tableId, offers, map, fresh }: Known): Heading | undefined {
  if (!vendorId && !tableId) return undefined;
  const vendor = map?.vendors.find(({ id }) => id === vendorId);
  const offer = offers?.find((answer) => answer.vendorId === vendorId);

  const told = map?.tables.find(({ id }) => id === (offer?.table?.id ?? tableId))?.label ?? offer?.table?.label;
  const hasMoved = fresh && vendor !== undefined && !vendor.tables.some((held) => held === told);
  const label = hasMoved ? vendor.tables[0] : (told ?? vendor?.tables[0]);
  const table = map?.tables.find((other) => other.label === label);

  function caution(): string | undefined {
    if (fresh && vendorId && !vendor) return i18n.t('floor:map.vendorGone');
    if (offers && vendorId && !offer) return i18n.t('floor:map.offerGone');
    if (label === undefined) return map || offer ? i18n.t('floor:map.askForVendor') : undefined;
    if (isPlaced(table)) return undefined;
    return i18n.t(map && hasPlan(map) ? 'floor:map.notOnPlan' : 'floor:map.lookForSign', { label });
  }

  return {
    businessName: vendor?.businessName ?? offer?.businessName,
    label,
    table: isPlaced(table) ? table : undefined,
    vendor,
    offer,
    caution: caution(),
  };
}
