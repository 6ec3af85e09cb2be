export { addBinder, changeBinder, listBinders, removeBinder } from './binders';
export { copyBinders, findBinders } from './queries';
