import { IMAGE_LIMITS } from '@card-show/core';
import * as ImagePicker from 'expo-image-picker';

import { i18n } from '../../lib/i18n';
import { refusedProblem } from '../../lib/problem';
import { readWithin, type PickedFile } from '.';
import { shrink } from './shrink';

export type PhotoSource = 'camera' | 'library';

/** Enough to judge a card's corners, and light enough for a hall's signal. */
const PHOTO = { edge: IMAGE_LIMITS.photoEdge, quality: 0.75 };
const ARTWORK = { edge: IMAGE_LIMITS.storedEdge, quality: 0.92 };
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp'];

async function choose(source: PhotoSource): Promise<ImagePicker.ImagePickerAsset | undefined> {
  // The system's picker needs no permission.
  if (source === 'library') return (await ImagePicker.launchImageLibraryAsync()).assets?.[0];
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted)
    throw refusedProblem({ code: 'FORBIDDEN', message: i18n.t('device:photos.noCamera') });
  return (await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back })).assets?.[0];
}

async function toJpeg(uri: string, { edge, quality }: { edge: number; quality: number }): Promise<PickedFile> {
  try {
    return { name: 'photo.jpg', mimeType: 'image/jpeg', bytes: await shrink(uri, edge, quality) };
  } catch {
    throw refusedProblem({ code: 'BAD_IMAGE', message: i18n.t('device:photos.unreadable') });
  }
}

/** A small JPEG with no location data, from any picture that the device can open. Null when cancelled. */
export async function pickPhoto(source: PhotoSource): Promise<PickedFile | null> {
  const asset = await choose(source);
  return asset ? toJpeg(asset.uri, PHOTO) : null;
}

/** A floor plan or a logo, which keeps its fine print and its transparency. Null when cancelled. */
export async function pickArtwork(): Promise<PickedFile | null> {
  const asset = await choose('library');
  if (!asset) return null;
  const { mimeType = '', fileName } = asset;
  if (!MAY_BE_TRANSPARENT.includes(mimeType)) return toJpeg(asset.uri, ARTWORK);
  return { name: fileName ?? '', mimeType, bytes: await readWithin(asset, IMAGE_LIMITS.bytes) };
}
