import type { Stop, WantOffer } from '@card-show/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../hooks/store';
import { selectWalk } from '../../../store/walk/slice';
import { FloorPlan, INSET_PLAN } from '../../shared/floorPlan/FloorPlan';
import { isPlaced } from '../../shared/floorPlan/geometry';
import type { Mark } from '../../shared/floorPlan/Pins';
import { useShowMap } from '../../shared/showMap/useShowMap';

/** At a stop, its cards need the room. */
const HEIGHT = { whole: 250, atStop: 180 };

/** The plan, with the current stop pinned and those ahead numbered. Nothing is drawn unless one of them is on it. */
export function WalkPlan({ showId, ahead }: { showId: string; ahead: Stop<WantOffer>[] }): ReactElement | null {
  const { t } = useTranslation('walk');
  const map = useShowMap(showId).currentData;
  const { current, past } = useAppSelector(selectWalk);

  const { pins, marks } = useMemo(() => {
    const tables = new Map(map?.tables.filter(isPlaced).map((table) => [table.id, table]));
    const all = [...(current ? [current] : []), ...ahead].flatMap((stop, at): Mark[] => {
      const table = tables.get(stop.table?.id ?? '');
      if (!table) return [];
      // Two vendors may share a table, which then has the earlier number.
      tables.delete(table.id);
      const number = past.length + at + 1;
      return [{ table, icon: number, tone: 'accent', spoken: t('mark', { number, label: table.label }) }];
    });
    const isCurrent = ({ table }: Mark): boolean => table.id === current?.table?.id;
    return { pins: all.filter(isCurrent), marks: all.filter((mark) => !isCurrent(mark)) };
  }, [map, current, past.length, ahead, t]);

  if (!map || pins.length + marks.length === 0) return null;
  return (
    <FloorPlan
      floor={map}
      pins={pins}
      marks={marks}
      focus={pins[0]?.table}
      style={[INSET_PLAN, { height: pins.length > 0 ? HEIGHT.atStop : HEIGHT.whole }]}
    />
  );
}
