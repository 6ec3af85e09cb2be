// Each takes a slice as one version stored it, and returns it as the next does. A released migration never changes.

export const renameArrivalTimes = ({ announcedAt, ...rest }: { announcedAt: object }): object => ({
  ...rest,
  alertedAt: announcedAt,
});

export const queueAcceptances = ({ acceptances, ...rest }: { acceptances: { pingId: string }[] }): object => ({
  ...rest,
  commands: acceptances.map((input, at) => ({
    id: `acceptance-${at}`,
    kind: 'acceptOffer',
    subject: input.pingId,
    input,
  })),
});

/** The id that the server's own migration gives a row, whose id was its import's key, a hash and its place. */
function itemIdOf(rowId: string): string {
  const [key = '', , place = ''] = rowId.split(':').map((part) => Number(part).toString(16));
  return `${key.padStart(8, '0')}-0000-4000-8000-${place.padStart(12, '0')}`;
}

/** No list on the server has the key 0, so the first fetch replaces this one. */
export const inventoryAsOneList = ({
  current,
  ...rest
}: {
  current?: { confirmedAt: string; sold: Record<string, number> } | null;
}): object => ({
  ...rest,
  ...(current === null && { lists: [] }),
  ...(current && {
    lists: [{ key: 0, name: 'Main', atShow: true, priceRule: null, importedAt: current.confirmedAt }],
    soldBeforeUpgrade: Object.entries(current.sold).map(([rowId, qty]) => ({ itemId: itemIdOf(rowId), qty })),
  }),
});

export const rowsAsOneList = ({
  importId: _importId,
  rows = [],
  ...rest
}: {
  importId?: string;
  rows?: { id: string }[];
}): object => ({
  ...rest,
  lists: { 0: { rev: 0, items: rows.map((row) => ({ ...row, id: itemIdOf(row.id) })) } },
});

export const addEndedOffers = ({ entries = {}, ...rest }: { entries?: Record<string, { ping?: object }> }): object => ({
  ...rest,
  entries: Object.fromEntries(
    Object.entries(entries).map(([id, entry]) => [
      id,
      { ...entry, ping: entry.ping && { ...entry.ping, endedOffers: [] } },
    ]),
  ),
});

/** Until the server is asked again, an average stays that of its ratings, each of which was a voice. */
export const addPeopleToReputations = (stored: object): object =>
  JSON.parse(JSON.stringify(stored), (key, value) =>
    key === 'reputation' && value ? { people: value.count, ...value } : value,
  );
