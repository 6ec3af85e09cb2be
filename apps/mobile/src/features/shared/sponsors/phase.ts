import type { Sponsor } from '@card-show/core';

export function sponsorPhase({ activeFrom, activeTo }: Sponsor, now: number): 'scheduled' | 'showing' | 'over' {
  if (now >= Date.parse(activeTo)) return 'over';
  return now < Date.parse(activeFrom) ? 'scheduled' : 'showing';
}
