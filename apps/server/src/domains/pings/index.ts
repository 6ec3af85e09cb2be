export { answerPing } from './answer';
export { closePing, closePingsAt, closePingsOf, expirePings, forgetPingsOf } from './close';
export { noticeCardView, readPresence } from './hall';
export { listIncomingPings } from './incoming';
export { OwnParts, PingList } from './pingList';
export { listSentPings } from './read';
export { forgetAbandonedPings, sendPing, settlePing } from './send';
