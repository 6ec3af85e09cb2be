import { isListed, type OwnShow } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { qrCodeOf } from '../../lib/qrCode';
import { findEmailsOf } from '../auth';
import { describeListedShow } from './describe';
import { isOwnerOf, noSuchShow, requireOwnShow } from './organizers';
import { findShow, findShowWithPlan } from './queries/shows';

async function joinLink(ctx: Context, code: string): Promise<Pick<OwnShow, 'joinUrl' | 'qrCode'>> {
  const joinUrl = `${ctx.publicUrl()}/app/join/${code}`;
  return { joinUrl, qrCode: await qrCodeOf(joinUrl) };
}

export async function readOwnShow(ctx: Context, actor: Actor, showId: string): Promise<OwnShow> {
  const { code } = await requireOwnShow(ctx.db, actor, showId);
  const show = await findShowWithPlan(ctx.db, showId);
  if (!show) throw noSuchShow();
  return {
    ...describeListedShow(show),
    ...(await joinLink(ctx, code)),
    coOrganizers: await findEmailsOf(ctx.db, show.show.coOrganizerIds),
    isOwner: isOwnerOf(show.show, actor),
  };
}

const asText = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** A page for the door. It needs no login, so that any browser can print it. */
export async function renderPoster(ctx: Context, showId: string): Promise<string> {
  const show = await findShow(ctx.db, showId);
  if (!show || !isListed(show, ctx.now())) throw noSuchShow();
  const { joinUrl, qrCode } = await joinLink(ctx, show.code);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${asText(show.name)}</title>
<style>
  main { max-width: 40rem; margin: 2rem auto; padding: 0 1rem; font: 1.25rem system-ui, sans-serif; color: #172033; text-align: center; overflow-wrap: anywhere }
  h1 { font-size: 2.5rem; margin: 0 }
  img { width: 100%; max-width: 26rem }
  strong { display: block; font-size: 3.5rem; letter-spacing: 0.1em }
</style>
<main>
  <h1>${asText(show.name)}</h1>
  <p>Chasing a card? Scan to ask every vendor in the hall at once.</p>
  <img src="${qrCode}" alt="QR code for the join link">
  <p>Or open Card Show and enter the show ID <strong>${show.code}</strong></p>
  <p>${asText(joinUrl)}</p>
</main>
</html>`;
}
