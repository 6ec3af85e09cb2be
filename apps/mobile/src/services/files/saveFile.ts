import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_KINDS, type FileKind } from './fileKinds';

/** Offers a file through the system's share sheet, from which it can be saved or sent to a computer. */
export async function saveFile(name: string, kind: FileKind, content: string): Promise<void> {
  const { encoding, ...type } = FILE_KINDS[kind];
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, type);
}
