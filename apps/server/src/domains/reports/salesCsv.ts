import { setImmediate as nextTurn } from 'node:timers/promises';

import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import type { Db } from '../../db/database';
import { inBatches } from '../../lib/lists';
import { csvHeader, csvLines, type CsvColumns } from '../../lib/sheets/writeCsv';
import type { SaleRow } from '../inventory/schema';
import type { ShowRow } from '../shows/schema';
import { findSales, type VendorAtShow } from './queries/vendor';
import { requireSoldAt } from './soldAt';

const LINES_AT_ONCE = 200;

const columnsAt = ({ timeZone, currency }: ShowRow): CsvColumns<SaleRow> => ({
  sold_at: ({ soldAt }) => format(soldAt, 'yyyy-MM-dd HH:mm', { in: tz(timeZone) }),
  name: ({ copy }) => copy.name,
  set: ({ copy }) => copy.set,
  number: ({ copy }) => copy.number,
  variant: ({ copy }) => copy.variant,
  condition: ({ copy }) => copy.condition,
  grade_company: ({ copy }) => copy.grade?.company,
  grade: ({ copy }) => copy.grade?.value,
  cert: ({ copy }) => copy.cert,
  qty: ({ qty }) => qty,
  price_paid: ({ price }) => price,
  currency: () => currency,
  sold_through: ({ walkUp }) => (walkUp ? 'walk-up' : 'app'),
});

/** A vendor's sales at a show, oldest first, on the venue's clock. It names no buyer. */
export async function exportSales(db: Db, at: VendorAtShow): Promise<string> {
  const columns = columnsAt((await requireSoldAt(db, at)).show);
  let csv = csvHeader(columns);
  for (const sales of inBatches(await findSales(db, at), LINES_AT_ONCE)) {
    csv += csvLines(columns, sales);
    await nextTurn();
  }
  return csv;
}
