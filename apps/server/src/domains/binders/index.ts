export { addBinder, changeBinder, listBinders, readBinders, removeBinder } from './binders';
