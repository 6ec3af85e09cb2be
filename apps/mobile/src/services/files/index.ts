import { IMAGE_LIMITS } from '@card-show/core';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import { i18n } from '../../lib/i18n';
import { refusedProblem } from '../../lib/problem';
import { openAsset } from './readAsset';

/** Ready to pass as the `file` of an upload endpoint. */
export interface PickedFile {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

async function readWithin(asset: Parameters<typeof openAsset>[0], maxBytes: number): Promise<ArrayBuffer> {
  const file = await openAsset(asset);
  if (file.size > maxBytes) {
    const message = i18n.t('problem.fileTooLarge', { megabytes: Math.floor(maxBytes / 1_000_000) });
    throw refusedProblem({ code: 'TOO_LARGE', message });
  }
  return file.arrayBuffer();
}

/** Null when cancelled. Any file can be chosen, because phones label CSV files in many ways. */
export async function pickCsv(maxBytes: number): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset ? { name: asset.name, mimeType: 'text/csv', bytes: await readWithin(asset, maxBytes) } : null;
}

/** Null when cancelled. The system's picker needs no permission. */
export async function pickImage(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    // An iPhone then hands over JPEG rather than HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const bytes = await readWithin(asset, IMAGE_LIMITS.bytes);
  return { name: asset.fileName ?? '', mimeType: asset.mimeType ?? 'image/jpeg', bytes };
}
