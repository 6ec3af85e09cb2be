import type { IsoTime } from '@card-show/core';

import type { Db } from '../../../db/database';
import { groupBy } from '../../../lib/lists';
import { findClaims, type Claim } from '../queries/claims';
import { findItemPhotos } from '../queries/photos';
import type { OfferRow } from '../schema';

/** A stock item, as one collector at one show is concerned with it. */
type Interest = Pick<OfferRow, 'vendorId' | 'itemId' | 'showId' | 'collectorId'>;

export const itemKey = ({ vendorId, itemId }: Pick<OfferRow, 'vendorId' | 'itemId'>): string => `${vendorId}/${itemId}`;

/** Who is on the way to some vendors' stock items, and which of their copies are set aside. */
export class Claims {
  private constructor(private readonly byItem: Map<string, Claim[]>) {}

  static async read(db: Db, vendorIds: string[], now: IsoTime): Promise<Claims> {
    return new Claims(groupBy(await findClaims(db, vendorIds, now), itemKey));
  }

  copiesSetAsideForOthers(interest: Interest): number {
    return this.ofOthers(interest).reduce((sum, { isSetAside, qty }) => sum + (isSetAside ? qty : 0), 0);
  }

  othersComing(interest: Interest): number {
    return new Set(this.ofOthers(interest).flatMap(({ isComing, collectorId }) => (isComing ? collectorId : []))).size;
  }

  private ofOthers(interest: Interest): Claim[] {
    const claims = this.byItem.get(itemKey(interest)) ?? [];
    return claims.filter(
      ({ showId, collectorId }) => showId === interest.showId && collectorId !== interest.collectorId,
    );
  }
}

/** Gives an offer its stock item's photo, and what other people's claims mean for it. */
export type AddCopyFacts = (offer: OfferRow, copiesInStock?: number) => OfferRow;

export async function readCopyFacts(db: Db, vendorIds: string[], now: IsoTime): Promise<AddCopyFacts> {
  const [claims, photos] = await Promise.all([Claims.read(db, vendorIds, now), findItemPhotos(db, vendorIds)]);
  const photoIds = new Map(photos.map((photo) => [itemKey(photo), photo.id]));
  return (offer, copiesInStock) =>
    offer.itemId
      ? {
          ...offer,
          photoId: photoIds.get(itemKey(offer)) ?? null,
          othersComing: claims.othersComing(offer),
          spokenFor: copiesInStock ? claims.copiesSetAsideForOthers(offer) >= copiesInStock : offer.spokenFor,
        }
      : offer;
}
