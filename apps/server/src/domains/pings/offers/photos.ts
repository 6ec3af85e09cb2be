import { randomUUID } from 'node:crypto';

import { addMs, DAY, HOUR, IMAGE_LIMITS, OFFER_RULES, type Offer, type PhotoSize } from '@card-show/core';

import type { Context, Job, Seller } from '../../../context/context';
import { spendAttempt } from '../../../db/throttle';
import { inBatches } from '../../../lib/lists';
import { Refusal } from '../../../lib/refusal';
import { reencode } from '../../images';
import { findItemsInStock } from '../../inventory';
import { findOffers } from '../queries/offers';
import { countPhotosOf, deletePhotos, findPhotoFor, findPhotosTakenBy, insertPhoto } from '../queries/photos';
import { itemKey } from './copyFacts';
import { lockOwnOffer } from './lock';
import { asOffer } from './read';
import { saveOffers } from './save';

const THUMBNAIL_EDGE = 240;
const UPLOADS = { limit: 120, windowMs: HOUR };
/** Longer than a show and the time to rate its deals. */
const KEEP_AT_LEAST_MS = 7 * DAY;

/** A photo belongs to the stock item, so the vendor's other offers of it show the same one, now and later. */
function replacePhoto(
  ctx: Context,
  vendorId: string,
  offerId: string,
  pictures: { webp: Buffer; thumbnail: Buffer } | null,
): Promise<Offer> {
  return ctx.transact(async (transaction) => {
    const { tx, now } = transaction;
    const before = await lockOwnOffer(tx, vendorId, { offerId });
    if (before.photoId) await deletePhotos(tx, [before.photoId]);
    const photo = pictures && { id: randomUUID(), vendorId, itemId: before.itemId, ...pictures, createdAt: now };
    if (photo && (await countPhotosOf(tx, vendorId)) >= OFFER_RULES.maxPhotos) throw new Refusal('TOO_MANY_PHOTOS');
    if (photo) await insertPhoto(tx, photo);
    const offer = { ...before, photoId: photo?.id ?? null };
    await saveOffers(transaction, [offer]);
    return asOffer(offer);
  });
}

export async function setOfferPhoto(ctx: Context, { vendorId }: Seller, offerId: string, file: Buffer): Promise<Offer> {
  const [offer] = await findOffers(ctx.db, [offerId]);
  if (offer?.vendorId !== vendorId) throw new Refusal('NO_OFFER');
  if (!(await spendAttempt(ctx, `photo:${vendorId}`, UPLOADS))) throw new Refusal('RATE_LIMITED');
  const { webp } = await reencode(file, IMAGE_LIMITS.photoEdge);
  return replacePhoto(ctx, vendorId, offerId, { webp, thumbnail: (await reencode(webp, THUMBNAIL_EDGE)).webp });
}

export const removeOfferPhoto = (ctx: Context, { vendorId }: Seller, offerId: string): Promise<Offer> =>
  replacePhoto(ctx, vendorId, offerId, null);

export async function readPhoto({ db }: Context, seller: Seller, photoId: string, size: PhotoSize): Promise<Buffer> {
  const webp = await findPhotoFor(db, photoId, seller, size);
  if (!webp) throw new Refusal('NOT_FOUND');
  return webp;
}

export const clearPhotosOfGoneCopies: Job = {
  name: 'clear photos of copies that are gone',
  everyMs: HOUR,
  async run({ db, now }) {
    for (const photos of inBatches(await findPhotosTakenBy(db, addMs(now(), -KEEP_AT_LEAST_MS)), 50)) {
      const keys = photos.flatMap(({ vendorId, itemId }) => (itemId ? { vendorId, itemId } : []));
      const inStock = new Set((await findItemsInStock(db, keys)).map(itemKey));
      const gone = photos.flatMap((photo) => (inStock.has(itemKey(photo)) ? [] : photo.id));
      if (gone.length > 0) await deletePhotos(db, gone);
    }
  },
};
