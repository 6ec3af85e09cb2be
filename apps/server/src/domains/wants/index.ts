export { addWants } from './add';
export { editWants, removeWants } from './edit';
export { isWithinLimits } from './limits';
export { changeWants, readWants } from './list';
export { previewWantFile, previewWants } from './preview';
export { findWants, forgetWantsOf } from './queries';
export { satisfies, tickOffBought } from './tickOff';
