import { copyText } from './clipboard';

export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  await copyText(url);
  return 'copied';
}
