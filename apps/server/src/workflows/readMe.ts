import { titleFor, type Attendance, type Me } from '@card-show/core';

import type { Actor, Context } from '../context/context';
import type { Db } from '../db/database';
import { findProfile } from '../domains/auth';
import { findBooth } from '../domains/floor';
import { coOrganizesAnyShow, currentAttendance, describeShow, findShowWithPlan } from '../domains/shows';
import { readTeam } from '../domains/staff';

async function readAttendance(db: Db, userId: string): Promise<Attendance | null> {
  const at = await currentAttendance(db, userId);
  const show = at && (await findShowWithPlan(db, at.showId));
  if (!at || !show) return null;
  const { showId, roles, staffOf: vendorId = userId } = at;
  if (!roles.includes('vendor')) return { show: describeShow(show), roles, booth: null };
  const [booth, team] = await Promise.all([findBooth(db, showId, vendorId), readTeam(db, { showId, vendorId })]);
  return { show: describeShow(show), roles, booth, team };
}

export async function readMe({ db }: Context, { id, email }: Actor): Promise<Me> {
  const [profile, coOrganizes] = await Promise.all([findProfile(db, id), coOrganizesAnyShow(db, id)]);
  const attendance = await readAttendance(db, id);
  // A table has one list of alert words.
  const { alertWords } = attendance?.team ? await findProfile(db, attendance.team.vendor.id) : profile;
  return { email, ...profile, alertWords, coOrganizes, title: titleFor(profile.xp), attendance };
}
