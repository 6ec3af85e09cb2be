import { askedCopy, cardWordsIn, catalogRoutes, pingRoutes, type FoundCard } from '@card-show/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { cardDetails, cardTitle, gradeLabel } from '../../../../lib/cardLabel';
import { goTo } from '../../../../lib/navigate';
import { wishLabel } from '../../../../lib/pingLabel';
import { problemOfKind } from '../../../../lib/problem';
import { SearchScreen } from '../../../../screens/SearchScreen';
import { cardOpened, searchHistorySlice, searchMade } from '../../../../store/searchHistory';
import { MemoryServer } from '../../../../testing/memoryServer';
import { renderPart } from '../../../../testing/render';
import { asCollector, sampleMe } from '../../../../testing/samples';
import { CardPicker } from '../CardPicker';
import { CatalogCredits } from '../CatalogCredits';
import { resultRows, variantsLine } from '../resultRows';

jest.mock('../../../../lib/navigate');

const printing = (more: Partial<FoundCard> = {}): FoundCard => ({
  id: 'base',
  category: 'pokemon',
  name: 'Charizard',
  nameEn: null,
  set: 'Base Set',
  setCode: 'base1',
  number: '4',
  setSize: 102,
  rarity: 'Rare',
  language: 'en',
  year: 1999,
  variants: [],
  ...more,
});
const page = (cards: FoundCard[], nextPage: number | null = null) => ({ cards, nextPage, approximate: false });
const me = sampleMe({ attendance: asCollector });
const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Search cards'), text);
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const callsTo = (server: MemoryServer, route: unknown) => server.calls.filter((call) => call.route === route);

describe('wording', () => {
  test.each([
    [{}, 'Base Set · 4/102 · Rare · English'],
    [{ setSize: null, rarity: null, language: 'tw' }, 'Base Set · #4 · Traditional Chinese'],
    [{ number: 'TG23', setSize: 30, language: 'xx' }, 'Base Set · TG23 · Rare · XX'],
    [{ set: null, number: null, rarity: null, language: null }, ''],
  ])('a printing with %j', (more, line) => expect(cardDetails(printing(more))).toBe(line));

  test('titles, grades and variants', () => {
    expect(cardTitle(printing({ name: '喷火龙', nameEn: 'Charizard' }))).toBe('喷火龙 (Charizard)');
    expect(gradeLabel({ company: 'BGS', value: 9.5 })).toBe('BGS 9.5');
    expect(variantsLine(printing({ variants: [...'abcde'] }))).toBe('a, b, c and 2 more');
  });
});

describe('what a search asks of the card that is picked', () => {
  const base = {
    variants: ['Unlimited Holo', '1st Edition Shadowless Holo', 'Shadowless Holo', 'Holo (1999-2000 Copyright)'],
  };
  const devers = {
    category: 'sports',
    name: 'Rafael Devers',
    set: '2024 Topps Chrome',
    variants: ['Base', 'Refractor', 'Red Refractor /5', 'Gold Refractor /50', 'Gold Wave Refractor /50'],
  };
  const lotus = { category: 'mtg', name: 'Black Lotus', set: 'Unlimited Edition' };
  test.each([
    ['charizard base 4/102 1st edition', '1st Edition Shadowless Holo', base],
    ['first ed charizard lp', '1st Edition Shadowless Holo · Lightly Played', base],
    ['charizard shadowless nm', 'Shadowless Holo · Near Mint', base],
    ['charizard unlimited nm tag 10', 'TAG 10 · Unlimited Holo', base],
    ['1999 charizard base holo 120 hp', '', base],
    ['devers gold refractor', 'Gold Refractor /50', devers],
    ['devers base ex', 'Base · Excellent', devers],
    ['devers red sox rookie', '', devers],
    ['black lotus unlimited', '', lotus],
    ['black lotus non-foil hp', 'Non-foil · Heavily Played', lotus],
    ['shanks alt art', 'Alternate Art', { name: 'Shanks', variants: ['Normal', 'Alternate Art', 'Alternate Art 2'] }],
    ['zelda cib', 'Complete in box', { category: 'video-games', name: 'Zelda' }],
    ['tiny toon buster busts loose', '', { category: 'video-games', name: 'Tiny Toon - Buster Busts Loose!' }],
  ])('"%s" asks for "%s"', (search, label, card) => expect(wishLabel(askedCopy(search, printing(card)))).toBe(label));

  test.each([
    ['pikachu van gogh psa 10', 'pikachu van gogh', ''],
    ['Snap Koffing 1st edition holo nm 51/102', 'Snap Koffing', '51/102'],
    ['wembanyama #136', 'wembanyama', '136'],
  ])('"%s" describes %s', (search, name, number) => expect(cardWordsIn(search)).toEqual({ name, number }));
});

test('neighbouring printings of a card are grouped, in the order of their rank', () => {
  const cards = [{ id: 'a' }, { id: 'b' }, { id: 'b' }, { id: 'c', category: 'funko' as const }, { id: 'd' }];
  expect(resultRows(cards.map(printing)).map(({ card, first, last }) => [card.id, first, last])).toEqual([
    ['a', true, false],
    ['b', false, true],
    ['c', true, true],
    ['d', true, true],
  ]);
});

test('the history keeps the ten newest of each, once', () => {
  const names = [...'abcdefghijkl', 'e'];
  const actions = names.flatMap((id) => [searchMade({ text: id, category: null }), cardOpened(printing({ id }))]);
  const { searches, cards } = [...actions, searchMade({ text: '', category: null })].reduce(
    searchHistorySlice.reducer,
    searchHistorySlice.getInitialState(),
  );
  expect(searches.map(({ text }) => text).join('')).toBe('elkjihgfdc');
  expect(cards.map(({ id }) => id).join('')).toBe('elkjihgfdc');
});

describe('the Search screen', () => {
  test('leads to For You until a show is joined', async () => {
    await renderPart(<SearchScreen />);
    await press('Find your show');
    expect(goTo).toHaveBeenLastCalledWith({ screen: 'ForYou' });
  });

  test('searches once typing pauses, and tells vendors only when a card is opened', async () => {
    const server = new MemoryServer()
      .onRoute(catalogRoutes.search, () => page([printing()]))
      .onRoute(pingRoutes.viewCard, () => ({}));
    await renderPart(<SearchScreen />, { me, server });
    for (const text of ['c', 'ch', 'char']) type(text);
    await screen.findByText('Base Set');
    expect(callsTo(server, catalogRoutes.search)).toMatchObject([{ query: { q: 'char' } }]);
    expect(callsTo(server, pingRoutes.viewCard)).toEqual([]);

    await press(/Charizard · Base Set/);
    await act(async () => undefined);
    expect(callsTo(server, pingRoutes.viewCard)).toMatchObject([{ body: { cardId: 'base' } }]);
    expect(goTo).toHaveBeenLastCalledWith({ screen: 'Composer', params: { card: printing() } });
  });

  test("never shows an earlier query's cards for one that failed, and tries again", async () => {
    const server = new MemoryServer().onRoute(catalogRoutes.search, () => page([printing()]));
    await renderPart(<SearchScreen />, { me, server });
    type('charizard');
    await screen.findByText('Base Set');

    server.onRoute(catalogRoutes.search, () => Promise.reject(problemOfKind('timeout')));
    type('lugia');
    await screen.findByText(/took too long/);
    expect(screen.queryByText('Base Set')).toBeNull();

    server.onRoute(catalogRoutes.search, () => page([printing({ name: 'Lugia' })]));
    await press('Try again');
    expect(await screen.findByText('Lugia')).toBeOnTheScreen();
  });
});

test('the picker shows further pages, and hands over the card', async () => {
  const second = printing({ id: 'second', set: 'Base Set 2' });
  const server = new MemoryServer().onRoute(catalogRoutes.search, ({ query }) =>
    query.page === 1 ? page([printing()], 2) : page([second]),
  );
  const onPick = jest.fn();
  await renderPart(<CardPicker visible title="Slot 1" showId="s" onPick={onPick} onClose={jest.fn()} />, { server });
  type('charizard 1st edition psa 9');
  await press('Show more');
  await press(/Base Set 2/);
  expect(onPick).toHaveBeenCalledWith(second, {
    variant: '1st Edition',
    grade: { company: 'PSA', value: 9 },
    condition: null,
  });
  expect(screen.getAllByText('Charizard')).toHaveLength(1);
});

test('credits are shown in full, and licence notices on request', async () => {
  const server = new MemoryServer().onRoute(catalogRoutes.credits, () => ({
    credits: [{ title: 'Games', text: 'By its contributors.', links: [{ label: 'CC BY-SA', url: 'https://a.test' }] }],
    notices: [{ title: 'MIT', text: 'Permission is granted.', links: [] }],
  }));
  await renderPart(<CatalogCredits />, { server });
  expect(await screen.findByText('By its contributors.')).toBeOnTheScreen();
  expect(screen.getByText('CC BY-SA')).toBeOnTheScreen();
  await press(/MIT/);
  expect(screen.getByText('Permission is granted.')).toBeOnTheScreen();
});
