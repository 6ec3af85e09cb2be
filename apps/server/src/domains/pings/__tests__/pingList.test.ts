import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PingList } from '../pingList';

const entry = fc.record({
  sender: fc.constantFrom('vendor', 'someone'),
  note: fc.string({ unit: 'binary' }),
  own: fc.option(
    fc.record({ match: fc.option(fc.record({ qty: fc.nat() })), myAnswer: fc.json() }, { requiredKeys: ['match'] }),
  ),
});

test("a vendor's copy is the list without their own pings, with their matches and answers", () => {
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const pings = entries.map(({ sender, note }, at) => ({ id: `ping ${at}`, note, collector: { id: sender } }));
      const own = new Map<string, any>([['a ping that has closed', { match: null }]]);
      for (const at of [...entries.keys()].reverse()) if (entries[at]!.own) own.set(`ping ${at}`, entries[at]!.own);

      const json = Buffer.concat(
        new PingList(pings.map((ping) => ({ ping })) as any).jsonFor('vendor', own),
      ).toString();
      expect(JSON.parse(json)).toEqual(
        pings
          .filter(({ collector }) => collector.id !== 'vendor')
          .map((ping) => ({ ...ping, match: null, ...own.get(ping.id) })),
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});
