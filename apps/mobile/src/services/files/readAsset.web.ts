export const openAsset = async (asset: { uri: string; file?: Blob }): Promise<Blob> =>
  asset.file ?? (await fetch(asset.uri)).blob();
