import { imageRoutes, SECOND } from '@card-show/core';

import { isWorthRetrying, toProblem } from '../lib/problem';
import type { Transport } from './network/transport';
import { asDataUrl } from './pictures';

const RETRY_MS = 5 * SECOND;

/** `progress` is from 0 to 1, and is there only while parts are arriving. */
export interface PictureState {
  dataUrl?: string;
  progress?: number;
}

/** One download of a stored picture, for all who show it. It goes on, and is tried again, while anyone is subscribed. */
export class PictureDownload {
  state: PictureState = {};
  private readonly listeners = new Set<() => void>();
  private running?: AbortController;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly transport: Transport,
    readonly id: string,
  ) {}

  get isWanted(): boolean {
    return this.listeners.size > 0;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    if (!this.isWanted && !this.state.dataUrl) void this.run();
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      if (this.isWanted) return;
      this.running?.abort();
      clearTimeout(this.retry);
    };
  };

  private async run(): Promise<void> {
    const { signal } = (this.running = new AbortController());
    const show = (state: PictureState): void => {
      if (signal.aborted) return;
      this.state = state;
      this.listeners.forEach((listener) => listener());
    };
    const onProgress = (progress: number): void => show({ progress });
    try {
      const call = { route: imageRoutes.read, params: { id: this.id }, binary: true as const, onProgress };
      show({ dataUrl: await asDataUrl((await this.transport.request(call, signal)) as Blob) });
    } catch (thrown) {
      show({});
      if (!signal.aborted && isWorthRetrying(toProblem(thrown)))
        this.retry = setTimeout(() => void this.run(), RETRY_MS * (1 + Math.random()));
    }
  }
}

/** Besides those in use, this many of the latest are remembered. */
const REMEMBERED = 2;
const downloads = new WeakMap<Transport, PictureDownload[]>();

export function downloadOf(transport: Transport, id: string): PictureDownload {
  const known = downloads.get(transport) ?? [];
  const earlier = known.find((download) => download.id === id);
  if (earlier) return earlier;
  const download = new PictureDownload(transport, id);
  downloads.set(transport, [download, ...known.filter(({ isWanted }, at) => isWanted || at < REMEMBERED)]);
  return download;
}
