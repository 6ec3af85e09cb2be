export { awardAnsweredPings, awardAttendance, awardRating } from './awards';
export { listXpHistory } from './history';
export { reputationOf } from './reputation';
export { markCelebrated, readXpStatus } from './status';
