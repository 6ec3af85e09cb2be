import axios from 'axios';

import { serverUrl } from './urls';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** A stored picture as a data URL, which can be kept as text and shown with no network. */
export async function downloadPicture(path: string): Promise<string> {
  const { data } = await axios.get<Blob>(serverUrl(path), {
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  return asDataUrl(data);
}

export async function asDataUrl(picture: Blob): Promise<string> {
  // A Wi-Fi login page answers anything with a 200.
  if (!picture.type.startsWith('image/')) throw new Error('Not a picture');
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(picture);
  });
}
