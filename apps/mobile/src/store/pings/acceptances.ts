import type { CommandInput } from '@card-show/core';

import { notify } from '../alerts';
import { offlineCommand } from '../commandQueue';
import { sendCommand } from '../server';
import { pingAlert } from './pingAlert';

/** Navigate. The vendor is told now, or as soon as the connection is back. */
export const acceptOffer = offlineCommand<CommandInput<'ping:accept'>>({
  kind: 'acceptOffer',
  subjectOf: ({ pingId }) => pingId,
  send: (acceptance) => sendCommand('ping:accept', acceptance),
  refused: ({ pingId }, { message }) => notify(pingAlert(pingId, { title: message })),
});
