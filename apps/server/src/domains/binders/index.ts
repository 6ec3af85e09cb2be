export { addBinder, changeBinder, listBinders, removeBinder } from './binders';
export { findBinders } from './queries';
