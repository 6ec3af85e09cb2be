export { deliveriesFor } from './deliveries';
export { noticeTimePassing } from './time';
