import { decodeSheet } from '../../../lib/sheets/decode';
import { problemAsValue } from '../../../lib/sheets/problem';

export const decodeList = (bytes: Uint8Array): { text: string } | { problem: string } =>
  problemAsValue(() => ({ text: decodeSheet(bytes) }));
