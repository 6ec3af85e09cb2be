import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

import { ENVELOPE_KEY, watchMessages, type Watch, type WatchMessage } from './messages';

const seal = (message: object): Record<string, string> => ({ [ENVELOPE_KEY]: JSON.stringify(message) });

/** What cannot be read, as from a watch app of another version, counts as a request for a snapshot. */
function open(envelope: Record<string, unknown>): WatchMessage<'WatchRequest'> {
  try {
    return watchMessages.WatchRequest.parse(JSON.parse(String(envelope[ENVELOPE_KEY])));
  } catch {
    return {};
  }
}

export const watch: Watch | null = {
  publish: (snapshot) => updateApplicationContext(seal(snapshot)),
  onRequest(respond) {
    watchEvents.on('message', (envelope, reply) => void respond(open(envelope)).then((sent) => reply?.(seal(sent))));
  },
};
