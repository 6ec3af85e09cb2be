import type { Change } from './changes';

/** Only for a client whose handshake has `since`: the last mark that it was sent, or '' if it has none. */
export interface CatchUpEvents {
  /** A connection's first event: what has changed after that mark. Null if the server cannot tell, so anything may have. */
  'sync:missed': { changes: Change[] | null };
  /** Stands for all the events that came before it. */
  'sync:mark': { mark: string };
}
