import { PART_BYTES, SECOND, uploadRoutes } from '@card-show/core';

import { isWorthRetrying, toProblem } from '../../lib/problem';
import type { Call, Transport, Upload } from './transport';

const PART_TIMEOUT_MS = 30 * SECOND;
/** A transfer that has begun outlasts a minute without signal. */
const RETRIES = { count: 30, afterMs: 2 * SECOND };

/**
 * Moves large files one part at a time. Whole, a file would fill a slow link's queue, and the socket's heartbeat and
 * every ping would wait behind it. Progress counts what has arrived, and a lost connection costs one part.
 */
export function inParts(transport: Transport, newId: () => string): Transport {
  /** How much of each file the server has, so that sending it again goes on from there. */
  const uploads = new WeakMap<ArrayBuffer, { id: string; sent: number }>();

  async function movePart(call: Call, hasBegun: boolean, signal?: AbortSignal): Promise<unknown> {
    for (let left = hasBegun ? RETRIES.count : 0; ; left -= 1) {
      try {
        return await transport.request(call, signal);
      } catch (thrown) {
        if (left === 0 || signal?.aborted || !isWorthRetrying(toProblem(thrown))) throw thrown;
        await new Promise((resolve) => setTimeout(resolve, RETRIES.afterMs));
      }
    }
  }

  async function upload({ file, onProgress, ...call }: Call & Upload, signal?: AbortSignal): Promise<unknown> {
    const length = file.bytes.byteLength;
    const earlier = uploads.get(file.bytes);
    const id = earlier?.id ?? newId();
    for (let sent = earlier?.sent ?? 0; sent < length;) {
      onProgress?.(sent / length);
      const part = { bytes: file.bytes.slice(sent, sent + PART_BYTES), mimeType: 'application/octet-stream' };
      const params = { id, part: sent / PART_BYTES };
      await movePart({ route: uploadRoutes.putPart, params, file: part, timeoutMs: PART_TIMEOUT_MS }, sent > 0, signal);
      sent += part.bytes.byteLength;
      uploads.set(file.bytes, { id, sent });
    }
    onProgress?.(1);

    const headers = { 'Upload-Id': id, 'Upload-Length': `${length}` };
    try {
      return await transport.request({ ...call, file: { ...file, bytes: new ArrayBuffer(0) }, headers }, signal);
    } catch (thrown) {
      if (toProblem(thrown).code !== 'UPLOAD_INCOMPLETE') throw thrown;
      uploads.delete(file.bytes);
      if (!earlier) throw thrown;
      // The server has cleared away what was sent before.
      return upload({ ...call, file, onProgress }, signal);
    }
  }

  async function download({ onProgress, ...call }: Call, signal?: AbortSignal): Promise<Blob> {
    const parts: Blob[] = [];
    let [received, total] = [0, 0];
    const onHeaders: Call['onHeaders'] = (headers) => (total = Number(String(headers['content-range']).split('/')[1]));
    do {
      const headers = { Range: `bytes=${received}-${received + PART_BYTES - 1}` };
      const part = (await movePart(
        { ...call, headers, onHeaders, timeoutMs: PART_TIMEOUT_MS },
        received > 0,
        signal,
      )) as Blob;
      // Without a range, the reply is the whole.
      if (!total) return part;
      parts.push(part);
      received += part.size;
      onProgress?.(received / total);
    } while (received < total);
    return new Blob(parts, { type: parts[0]?.type });
  }

  return {
    ...transport,
    request(call, signal) {
      const { file, binary } = call;
      if (file && file.bytes.byteLength > PART_BYTES) return upload({ ...call, file }, signal);
      return binary ? download(call, signal) : transport.request(call, signal);
    },
  };
}
