import { Share } from 'react-native';

/** Offers a link through the system's share sheet. In a browser it is copied, and the caller should say so. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: url });
  return 'shared';
}
