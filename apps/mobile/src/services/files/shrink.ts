import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { openAsset } from './readAsset';

/** Redraws a picture as an upright JPEG of at most `edge` pixels a side. Only the pixels are kept. */
export async function shrink(uri: string, edge: number, quality: number): Promise<ArrayBuffer> {
  // expo-image decodes at the smaller size. Given the file, the manipulator would decode all of it: 200 MB for 50 MP.
  const decoded = await Image.loadAsync({ uri }, { maxWidth: edge, maxHeight: edge });
  const context = ImageManipulator.manipulate(decoded);
  const drawn = await context.renderAsync();
  const saved = await drawn.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  for (const bitmap of [decoded, context, drawn]) bitmap.release();
  return (await openAsset(saved)).arrayBuffer();
}
