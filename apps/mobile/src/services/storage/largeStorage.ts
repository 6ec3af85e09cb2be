import { File, Paths } from 'expo-file-system';

import type { TextStorage } from './types';

const fileFor = (key: string): File => new File(Paths.document, `${key.replace(/\W/g, '-')}.json`);

/** A file for each key: Android's AsyncStorage cannot read back an entry of more than about 2 MB. */
export const largeStorage: TextStorage = {
  async getItem(key) {
    const file = fileFor(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    await fileFor(key).write(value);
  },
  async removeItem(key) {
    const file = fileFor(key);
    if (file.exists) file.delete();
  },
};
