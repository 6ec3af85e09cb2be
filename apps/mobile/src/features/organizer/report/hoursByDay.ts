import { addMs, HOUR, type ShowReport } from '@card-show/core';

import { formatDay } from '../../../lib/format';

type Hours = ShowReport['pingsByHour'];

/** By the name of each day at the venue. A quiet hour between two others of its day is listed too. */
export function hoursByDay(hours: Hours, timeZone: string): [day: string, hours: Hours][] {
  const days = new Map<string, Hours>();
  for (const counted of hours) {
    const name = formatDay(counted.hour, timeZone);
    const day = days.get(name) ?? [];
    for (let hour = addMs(day.at(-1)?.hour ?? counted.hour, HOUR); hour < counted.hour; hour = addMs(hour, HOUR))
      day.push({ hour, pings: 0, answered: 0 });
    days.set(name, [...day, counted]);
  }
  return [...days];
}
