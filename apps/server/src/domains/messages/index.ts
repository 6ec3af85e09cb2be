export { listAnnouncements, listRecipients, sendAnnouncement } from './announcements';
export { markRead, readInbox } from './inbox';
export { postMessage } from './post';
export { forgetMessagesOf } from './queries/messages';
