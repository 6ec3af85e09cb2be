import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** About how long a thumb that is already on its way takes to land. */
const GUARD_MS = 400;

/** Lay it over a list. Just after rows have moved by themselves, it takes a tap that was aimed at what was there before. */
export function ShiftGuard({ ids }: { ids: readonly string[] }): ReactElement | null {
  const [last, setLast] = useState({ ids, shifts: 0 });
  const [settled, setSettled] = useState(0);
  if (ids !== last.ids) {
    const shifted = last.ids.some((id, at) => at < ids.length && id !== ids[at]);
    setLast({ ids, shifts: last.shifts + Number(shifted) });
  }
  const { shifts } = last;
  useEffect(() => {
    if (shifts === 0) return;
    const timer = setTimeout(() => setSettled(shifts), GUARD_MS);
    return () => clearTimeout(timer);
  }, [shifts]);
  return shifts === settled ? null : <View testID="shift-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
