import type { CommandInput, PingResponse } from '@card-show/core';

import { notify } from '../alerts';
import { offlineCommand } from '../commandQueue';
import { sendCommand } from '../server';
import type { AppThunk } from '../types';
import { pingAlert } from './pingAlert';

/** Navigate, or taking it back. The vendor is told now, or as soon as the connection is back. */
export const acceptOffer = offlineCommand<CommandInput<'ping:accept'> & { takeBack?: true }>({
  kind: 'acceptOffer',
  subjectOf: ({ pingId }) => pingId,
  send: ({ takeBack, ...acceptance }) => sendCommand(takeBack ? 'ping:take-back' : 'ping:accept', acceptance),
  refused: ({ pingId }, { message }) => notify(pingAlert(pingId, { title: message })),
});

/** Accepts an offer at the price on screen. */
export const setOutFor =
  ({ pingId, vendorId, price }: PingResponse): AppThunk =>
  (dispatch) =>
    void dispatch(acceptOffer.queue({ pingId, vendorId, price }));
