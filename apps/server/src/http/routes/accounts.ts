import { accountRoutes as routes } from '@card-show/core';

import { deleteAccount } from '../../workflows/deleteAccount';
import { readMe } from '../../workflows/readMe';
import { changeAlertWords, readCodeRequest, rename, signIn, signOut, signOutEverywhere } from '../../domains/auth';
import { on } from '../api';
import { forTable } from '../forTable';

export const accountEndpoints = [
  on(routes.requestCode, ({ ctx, body, reply: { request } }) =>
    ctx.codes.issue(ctx, body.email, [request.ip, request.headers['user-agent'] ?? '', `${request.socket.remotePort}`]),
  ),
  on(routes.codeRequest, ({ ctx, params }) => readCodeRequest(ctx, params.id)),
  on(routes.verifyCode, ({ ctx, body }) => signIn(ctx, body.email, body.code)),
  on(routes.signOut, ({ ctx, actor }) => signOut(ctx, actor)),
  on(routes.signOutEverywhere, ({ ctx, actor }) => signOutEverywhere(ctx, actor)),
  on(routes.me, ({ ctx, actor }) => readMe(ctx, actor)),
  on(routes.updateProfile, async ({ ctx, actor, body }) => {
    await rename(ctx, actor, body.displayName);
    return readMe(ctx, actor);
  }),
  forTable(routes.changeAlertWords, async ({ ctx, seller, body }) => {
    await changeAlertWords(ctx, seller, body);
    return readMe(ctx, seller);
  }),
  on(routes.deleteAccount, ({ ctx, actor }) => deleteAccount(ctx, actor)),
];
