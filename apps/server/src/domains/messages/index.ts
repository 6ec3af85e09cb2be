export { announce, findRecipients, listSent } from './announce';
export { readInbox } from './inbox';
export { postMessage } from './post';
export { markRead } from './reads';
