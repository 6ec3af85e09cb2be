/** The kinds of file that the app hands out, and how their content is given. */
export const FILE_KINDS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', encoding: 'utf8' },
  png: { mimeType: 'image/png', UTI: 'public.png', encoding: 'base64' },
} as const;

export type FileKind = keyof typeof FILE_KINDS;
