import { routePath, SECOND, type RefusalBody, type Route } from '@card-show/core/basics';
import { create, isAxiosError } from 'axios';

import { i18n } from '../../lib/i18n/basics';
import { problemOfKind, problemOfReply, type Problem } from '../../lib/problem/basics';

const REQUEST_TIMEOUT_MS = 15 * SECOND;
/** The server may read other people's files first, and an export is slow to come over a weak signal. */
const FILE_TIMEOUT_MS = 200 * SECOND;

export interface Upload {
  file: { bytes: ArrayBuffer; mimeType: string };
  /** From 0 to 1. For a `binary` call, it is the download's. */
  onProgress?: (fraction: number) => void;
}

export interface Call extends Partial<Upload> {
  route: Route;
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
  /** The reply is a file, and comes as a Blob. */
  binary?: true;
  headers?: Record<string, string>;
  onHeaders?: (replied: Record<string, unknown>) => void;
  timeoutMs?: number;
  /** In place of the current session's. */
  token?: string;
}

export interface Transport {
  /** Resolves with the reply, or rejects with a Problem. */
  request(call: Call, signal?: AbortSignal): Promise<unknown>;
  /** Sets the session that calls carry from now on, and who hears that the server has ended it. */
  authorize(session: { token: string; onRejected: () => void } | null): void;
}

function problemFrom(error: unknown): Problem {
  if (!isAxiosError<Partial<RefusalBody> | undefined>(error)) return problemOfKind('offline');
  if (!error.response) return problemOfKind(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const body = error.response.data;
  if (body?.code && body.message) return problemOfReply({ ...body, code: body.code, message: body.message });
  // A reply without a code comes from something in between, such as a proxy.
  return problemOfReply({ code: 'UNAVAILABLE', message: i18n.t('problem.unavailable') });
}

export function createTransport(baseURL: string): Transport {
  const http = create({ baseURL, transitional: { clarifyTimeoutError: true } });
  let current: Parameters<Transport['authorize']>[0] = null;

  return {
    authorize(session) {
      current = session;
    },

    async request(
      { route, params, query, body, file, onProgress, binary, headers, onHeaders, timeoutMs, token },
      signal,
    ) {
      const session = token ? { token, onRejected: () => undefined } : current;
      try {
        const { data, headers: replied } = await http.request<unknown>({
          method: route.method,
          url: routePath(route, params),
          params: query,
          data: file ? file.bytes : body,
          headers: {
            ...headers,
            Authorization: session && `Bearer ${session.token}`,
            'Content-Type': file ? file.mimeType : body !== undefined && 'application/json',
          },
          timeout: timeoutMs ?? (file || !route.reply ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
          onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
          responseType: binary && 'blob',
          signal,
        });
        // A Wi-Fi login page answers anything with a 200.
        if (route.reply && typeof data !== 'object') throw problemOfKind('offline');
        onHeaders?.(replied);
        return data;
      } catch (error) {
        const problem = problemFrom(error);
        if (problem.code === 'UNAUTHENTICATED' && session === current) session?.onRejected();
        throw problem;
      }
    },
  };
}
