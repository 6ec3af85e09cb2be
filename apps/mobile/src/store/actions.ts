import type { Change, ServerEventName, ServerEvents } from '@card-show/core';
import { createAction, type ActionCreatorWithPayload } from '@reduxjs/toolkit';

// An intersection, because TypeScript infers nothing from a call that returns a plain function inside `listen({…})`.
type EventAction<N extends ServerEventName> = ActionCreatorWithPayload<ServerEvents[N]> & { type: `server/${N}` };

/** The action for one server event: match it in a slice or a listener, or call it to make one. */
export const serverEvent = <N extends ServerEventName>(name: N): EventAction<N> =>
  createAction(`server/${name}`) as never;

/**
 * Events may have been missed. Sent on every connect, and on a return to the foreground while online.
 * It has what changed meanwhile, where the server could tell. Without that, everything is fetched again.
 */
export const synced = createAction<Change[] | undefined>('connection/synced');

/** The app came back to the foreground. */
export const foregrounded = createAction('app/foregrounded');

export const backgrounded = createAction('app/backgrounded');

export const signedIn = createAction('session/signedIn');

/** Every slice returns to its initial state on this, in memory and in storage. */
export const signedOut = createAction('session/signedOut');

/** The person is no longer at this show: they left, were removed or joined another, or it ended. */
export const showLeft = createAction<{ showId: string }>('session/showLeft');

/** The person has begun or stopped working another vendor's table. What the device held as a vendor's goes. */
export const tableChanged = createAction('session/tableChanged');
