import { getDocumentAsync } from 'expo-document-picker';

import { i18n } from '../../lib/i18n';
import { refusedProblem } from '../../lib/problem';
import { openAsset } from './readAsset';

/** Ready to pass as the `file` of an upload endpoint. */
export interface PickedFile {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

export async function readWithin(
  asset: Parameters<typeof openAsset>[0],
  maxBytes: number,
  advice: string = i18n.t('problem.chooseSmaller'),
): Promise<ArrayBuffer> {
  const file = await openAsset(asset);
  if (file.size > maxBytes) {
    const message = i18n.t('problem.fileTooLarge', { megabytes: Math.floor(maxBytes / 1_000_000), advice });
    throw refusedProblem({ code: 'TOO_LARGE', message });
  }
  return file.arrayBuffer();
}

/** Null when cancelled. Any file can be chosen, because phones label CSV files in many ways. */
export async function pickCsv(maxBytes: number, ifLarger?: string): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset ? { name: asset.name, mimeType: 'text/csv', bytes: await readWithin(asset, maxBytes, ifLarger) } : null;
}
