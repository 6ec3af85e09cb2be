import type { Role } from '@card-show/core';

import type { Actor, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { addRole, removeRole } from './queries/users';

export function requireRole(actor: Actor, ...anyOf: Role[]): void {
  if (!anyOf.some((role) => actor.roles.includes(role))) throw new Refusal('FORBIDDEN');
}

export async function grantRole({ tx, events }: Transaction, userIds: string | string[], role: Role): Promise<void> {
  const changed = await addRole(tx, [userIds].flat(), role);
  events.changed('account', changed);
}

/** Returns whether they had it. */
export async function revokeRole({ tx, events }: Transaction, userId: string, role: Role): Promise<boolean> {
  const hadIt = await removeRole(tx, userId, role);
  if (hadIt) events.changed('account', userId);
  return hadIt;
}
