import { setStringAsync } from 'expo-clipboard';

export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  if (!(await setStringAsync(url))) throw new Error('The browser refused the clipboard');
  return 'copied';
}
