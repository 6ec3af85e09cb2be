import { useMemo, type ReactElement } from 'react';

import { AtStop } from '../features/collector/walk/AtStop';
import { useHall } from '../features/collector/walk/useHall';
import { WalkSummary } from '../features/collector/walk/WalkSummary';
import { useAttendance } from '../hooks/session';
import { useAppSelector } from '../hooks/store';
import { stopsAhead } from '../store/walk/plan';
import { selectWalk } from '../store/walk/slice';
import { WalkScreen } from './WalkScreen';

export function StopScreen(): ReactElement {
  const showId = useAttendance()?.show.id;
  const walk = useAppSelector(selectWalk);
  const hall = useHall().currentData;
  const ahead = useMemo(() => (hall ? stopsAhead(walk, hall) : []), [walk, hall]);
  if (!showId || !hall || (!walk.current && walk.past.length === 0)) return <WalkScreen />;
  if (!walk.current) return <WalkSummary wants={hall.wants} ahead={ahead} />;
  return <AtStop showId={showId} stop={walk.current} ahead={ahead} hall={hall} />;
}
