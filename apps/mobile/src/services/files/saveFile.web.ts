import { FILE_KINDS, type FileKind } from './fileKinds';

export async function saveFile(name: string, kind: FileKind, content: string): Promise<void> {
  const { mimeType, encoding } = FILE_KINDS[kind];
  const link = document.createElement('a');
  link.href = `data:${mimeType};${encoding === 'base64' ? 'base64' : 'charset=utf-8'},${encodeURIComponent(content)}`;
  link.download = name;
  link.click();
}
