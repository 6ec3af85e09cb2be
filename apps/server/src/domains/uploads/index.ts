export { clearOldUploads, joinParts, storePart } from './parts';
export { forgetUploadsOf } from './queries';
