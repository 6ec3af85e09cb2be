import type { Role } from '@card-show/core';

import type { Actor, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { addRole } from './queries/users';

export function requireRole(actor: Actor, ...anyOf: Role[]): void {
  if (!anyOf.some((role) => actor.roles.includes(role))) throw new Refusal('FORBIDDEN');
}

export async function grantRole({ tx, events }: Transaction, userIds: string | string[], role: Role): Promise<void> {
  const changed = await addRole(tx, [userIds].flat(), role);
  events.changed('account', changed);
}
