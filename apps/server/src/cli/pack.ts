import { packExport } from '../domains/inventory';

export async function pack(file: string, folder: string): Promise<void> {
  const { written, known, skipped } = await packExport(file, folder);
  for (const { path, printings } of written) console.log(`${path}: ${printings} printings`);
  console.log(
    `Rows already in this folder's packs: ${known}. Sealed goods, other games and unreadable rows: ${skipped}.`,
  );
  console.log(`Start the server with CATALOG_DIR=${folder} to use them.`);
}
