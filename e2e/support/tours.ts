import { dealRoutes, wantRoutes } from '@card-show/core';

import type { Person, TestServer } from '.';
import type { busyShow } from './busyShow';
import type { Visit } from './visit';

type Hall = Awaited<ReturnType<typeof busyShow>>;

interface Tour {
  person(hall: Hall, server: TestServer): Person | null | Promise<Person>;
  /** By the screen's name in the navigator. */
  stops: Record<string, (at: Visit, hall: Hall) => Promise<void>>;
}

const collector: Tour = {
  person: (hall) => hall.collector,
  stops: {
    async ForYou(at) {
      await at.open('./', at.button('Find a card'));
      await at.sheets(/^Raffle/, /^Leave$/);
    },
    async Search(at) {
      await at.open('search', at.field('Search cards'));
      await at.field('Search cards').fill('charizard');
      await at.see('results', at.button(/^Charizard/));
      await at.sheets('Describe the card');
    },
    Composer: (at, { card }) =>
      at.open(`compose?card=${encodeURIComponent(JSON.stringify(card))}`, at.button('Send ping')),
    async PingStatus(at, { pingId }) {
      await at.open(`pings/${pingId}`, at.button(/^Navigate/));
      await at.sheets('Close ping');
    },
    MyPings: (at) => at.open('pings', at.button(/Charizard/)),
    async PasteWants(at) {
      await at.open('wants/paste', at.field('Your list'));
      await at.field('Your list').fill('Deck\n4 Sol Ring\ncharizard base 4/102 psa 9\nno such card');
      await at.button('Read the list').click();
      await at.see('preview', at.button('Add 5 cards'));
      await at.button('Add 5 cards').click();
      await at.button('Done').click();
    },
    async WantList(at) {
      await at.open('wants', at.button(/Sol Ring/));
      await at.sheets(/Sol Ring/, 'List options');
    },
    async Walk(at, { collector, card }) {
      await collector.call(wantRoutes.add, { body: { wants: [{ cardId: card.id, qty: 3 }] } });
      await at.open('route', at.button(/^Start at/));
      await at.sheets(/Charizard/);
      await at.tabs({ 'No offer': { main: at.button(/^Ping/) } });
    },
    async Stop(at) {
      await at.button(/^Start at/).click();
      await at.see('', at.button('Got them'));
      await at.sheets(/^Some$/);
    },
    async ShowMap(at, { pingId, rival }) {
      await at.open(`map?pingId=${pingId}&vendorId=${rival.id}`, at.button('Zoom in'));
      await at.tabs({
        Vendors: { main: at.button(/Harbor Hobbies/) },
        'Most wanted': { main: at.text(/Blastoise/) },
        Binders: { main: at.button(/Japanese promos/) },
      });
    },
    VendorPage: (at, { vendor: { id } }) => at.open(`vendors/${id}`, at.button('Show on the map')),
    async Deals(at) {
      await at.open('deals', at.button(/^Rate /));
      await at.sheets(/^Rate /);
    },
    async Xp(at) {
      await at.open('xp', at.text(/^\+\d+/));
      await at.tabs({ 'How to earn XP': { main: at.text(/^\+\d+/) } });
    },
    async Inbox(at) {
      await at.open('inbox', at.text(/Welcome to the show/));
      at.app.network.cut();
      await at.app.getByTestId('link-banner').waitFor();
      await at.see('offline', at.text(/Welcome to the show/));
    },
  },
};

const vendor: Tour = {
  person: (hall) => hall.vendor,
  stops: {
    async Vendor(at) {
      await at.open('vendor', at.button(/^More for/));
      await at.sheets('Ping alerts', /^More for/);
      await at.app.getByRole('radio', { name: 'In stock' }).click();
      await at.see('in stock', at.button(/Charizard/));
      await at.tabs({
        Inventory: { main: at.button('Lists') },
        Today: { main: at.button(/sales as CSV/) },
        'Wanted here': { main: at.text('Nothing is wanted') },
        Buylist: { main: at.button(/^Remove/), sheets: ['Choose a card for slot'] },
        'My table': { main: at.text(/^Table C3/), sheets: ['Invite staff'] },
        Messages: { main: at.text(/Load-out/) },
        Ratings: { main: at.button(/^Rate /) },
      });
    },
    StaffInvite: (at) => at.open('staff/expired', at.button('Go to For You')),
    RateBuyers: (at) => at.open('deals/buyers', at.button(/^5 stars/)),
    Results: (at) => at.open('results', at.button(/sales as CSV/)),
    async PullList(at, { vendor, show }) {
      const [{ id }] = (await vendor.call(dealRoutes.visits, { params: { id: show.id } })).deals;
      await at.open(`deals/${id}/pull-list`, at.button(/^Sold for/));
      await at.sheets('Add other stock');
    },
    async Inventory(at) {
      await at.open('inventory', at.button('Lists'));
      await at.sheets(/^Sold: /, /Qty \d/, 'Lists', 'Sales', 'Add a card');
      const [chooser] = await Promise.all([at.app.waitForEvent('filechooser'), at.button(/^Import/).click()]);
      const buffer = Buffer.from('name,set,number,qty,price\nCharizard,Base Set,4/102,1,9000\n,Jungle,60,1,4');
      await chooser.setFiles({ name: 'saturday-stock.csv', mimeType: 'text/csv', buffer });
      await at.see('preview', at.button(/^(Replace|Import 1)/));
    },
    async Settings(at) {
      await at.open('settings', at.button('Sign out'));
      await at.sheets('Change name', 'Request organizer access', 'Delete my account');
    },
  },
};

const organizer: Tour = {
  person: (hall) => hall.show.organizer,
  stops: {
    Organizer: (at) => at.open('organizer', at.button(/Harbor City/)),
    async OrganizerShow(at, { show }) {
      await at.open(`organizer/${show.id}`, at.button('Edit settings'));
      await at.sheets('End show');
      await at.tabs({
        Vendors: { main: at.button(/^Approve/), sheets: ['Add vendor'] },
        Tables: { main: at.button('Add table'), sheets: ['Share link'] },
        Messages: { main: at.button(/^Send/) },
        Raffles: { main: at.button(/^Draw winner/) },
        Binders: { main: at.button(/Japanese promos/), sheets: ['Add a binder'] },
        Attendees: { main: at.button(/^Remove/) },
        Report: { main: at.button('Refresh') },
      });
      await at.app.getByRole('tab', { name: 'Tables' }).click();
      await at.button('Add row').click();
      await at.see('adding a row', at.button('Done'));
      await at.button('Done').click();
      await at.button(/^List$/).click();
      await at.sheets(/^A4/);
    },
    ShowSettings: (at, { show }) => at.open(`show-settings?showId=${show.id}`, at.button('Save settings')),
  },
};

const admin: Tour = {
  person: (_, server) => server.admin(),
  stops: {
    ForYou: (at) => at.open('./', at.app.getByTestId('show-card').first()),
    Search: (at) => at.open('search', at.button('Find your show')),
    Vendor: (at) => at.open('vendor', at.button('Enter show ID')),
    async Join(at, { show }) {
      await at.open(`join/${show.code}`, at.button('Join show'));
      await at.button("I'm a vendor").click();
      await at.see('as vendor', at.button('Request approval'));
    },
    SubmitShow: (at) => at.open('submit-show', at.button('Submit show')),
    About: (at) => at.open('about', at.app.getByRole('heading', { level: 2 }).first()),
    async Admin(at) {
      await at.open('admin', at.button(/^Approve/));
      await at.tabs({
        Organizers: { main: at.button(/^Grant access/) },
        Sponsors: { main: at.button(/^Edit/), sheets: ['Add sponsor'] },
      });
    },
  },
};

const visitor: Tour = {
  person: () => null,
  stops: {
    TableLink: (at, { tableToken }) => at.open(`tables/${tableToken}`, at.button(/Harbor Hobbies/)),
    async SignIn(at) {
      await at.open('sign-in', at.button('Send code'));
      await at.field('Email').fill('a.new.collector@example.com');
      await at.button('Send code').click();
      await at.field('One-time code').fill('000000');
      await at.see('code', at.button('Sign in'));
      await at.button('Sign in').click();
      await at.see('name', at.field('Display name'));
    },
  },
};

export const TOURS = { collector, vendor, organizer, admin, visitor };
