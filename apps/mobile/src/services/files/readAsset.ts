import { File } from 'expo-file-system';

export interface Readable {
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export const openAsset = async (asset: { uri: string; file?: Blob }): Promise<Readable> => new File(asset.uri);
