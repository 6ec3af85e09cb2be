export { deliveriesFor } from './deliveries';
export { showsWithTableLink } from './queries';
export { noticeTimePassing } from './time';
