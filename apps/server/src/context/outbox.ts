export { PendingEvents as Outbox, type Audience, type Delivery, type MatchedPing, type RoomMembership } from './events';
