import { accountRoutes as routes } from '@card-show/core';

import { deleteAccount } from '../../auth/deletion';
import { readMe } from '../../auth/profile';
import { rename } from '../../auth/rename';
import { signIn, signOut } from '../../auth/sessions';
import { on } from '../api';

export const accountEndpoints = [
  on(routes.requestCode, ({ ctx, body }) => ctx.codes.issue(ctx, body.email)),
  on(routes.verifyCode, ({ ctx, body }) => signIn(ctx, body.email, body.code)),
  on(routes.signOut, ({ ctx, actor }) => signOut(ctx, actor)),
  on(routes.me, ({ ctx, actor }) => readMe(ctx, actor)),
  on(routes.updateProfile, ({ ctx, actor, body }) => rename(ctx, actor, body.displayName)),
  on(routes.deleteAccount, ({ ctx, actor }) => deleteAccount(ctx, actor)),
];
