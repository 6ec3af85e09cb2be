export { clearImagesExcept } from './clearing';
export { readImage, storeImage } from './images';
export { describeImage, imageColumns, ownsImage, type ImageUse } from './queries';
export { reencode } from './reencode';
