export { awardAnsweredPings, awardAttendance, awardRating, tellOfQuietAward } from './awards';
export { listAwards } from './history';
export { isNotForDeals, ratedPerson } from './queries';
export { reputationOf, trackRecordOf, type RatedPerson } from './reputation';
export { markCelebrated, readXpStatus } from './status';
export { replaceVoice, type Voice } from './tally';
