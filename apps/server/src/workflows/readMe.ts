import { titleFor, type Attendance, type Me } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import type { Db } from '../db/database';
import { findProfile } from '../domains/auth';
import { findBooth } from '../domains/floor';
import { coOrganizesAnyShow, currentAttendance, describeShow, findShowWithPlan } from '../domains/shows';

async function readAttendance(db: Db, userId: string): Promise<Attendance | null> {
  const at = await currentAttendance(db, userId);
  const show = at && (await findShowWithPlan(db, at.showId));
  if (!at || !show) return null;
  const booth = at.roles.includes('vendor') ? await findBooth(db, at.showId, userId) : null;
  return { show: describeShow(show), roles: at.roles, booth };
}

export async function readMe({ db }: Context, { id, email }: Actor): Promise<Me> {
  const [profile, coOrganizes] = await Promise.all([findProfile(db, id), coOrganizesAnyShow(db, id)]);
  return { email, ...profile, coOrganizes, title: titleFor(profile.xp), attendance: await readAttendance(db, id) };
}
