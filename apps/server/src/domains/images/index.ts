export { clearUnusedImages } from './clearing';
export { describeImage, imageColumns, readImage, storeImage } from './images';
