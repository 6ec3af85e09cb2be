export { listAnnouncements, listRecipients, sendAnnouncement } from './announcements';
export { forgetMessagesOf, markRead, readInbox } from './inbox';
export { postMessage } from './post';
export { deleteReviewRequests } from './queries/messages';
