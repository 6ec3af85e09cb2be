import { foundCardSchema } from '@card-show/core';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { RootParams } from '../lib/routes';
import { appLink } from '../services/urls';

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['cardshow://', appLink('')],
  getInitialURL,
  subscribe(follow) {
    const links = addEventListener('url', ({ url }) => follow(url));
    return () => links.remove();
  },
  config: {
    // The server keeps the paths outside /app for its API.
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { ForYou: '', Search: 'search', Vendor: 'vendor', Settings: 'settings' } },
      Composer: {
        path: 'compose',
        stringify: { card: (card) => JSON.stringify(card) },
        parse: { card: (text) => foundCardSchema.parse(JSON.parse(text)) },
      },
      PingStatus: 'pings/:pingId',
      MyPings: 'pings',
      WantList: 'wants',
      PasteWants: 'wants/paste',
      Walk: 'route',
      Stop: 'route/stop',
      PullList: 'deals/:dealId/pull-list',
      ShowMap: 'map',
      Inventory: 'inventory',
      Deals: 'deals',
      VendorPage: 'vendors/:vendorId',
      RateBuyers: 'deals/buyers',
      Results: 'results',
      Xp: 'xp',
      Inbox: 'inbox',
      About: 'about',
      SubmitShow: 'submit-show',
      Organizer: 'organizer',
      OrganizerShow: 'organizer/:showId',
      ShowSettings: 'show-settings',
      Admin: 'admin',
      Join: 'join/:code',
      StaffInvite: 'staff/:token',
      TableLink: 'tables/:token',
      SignIn: 'sign-in',
    },
  },
  /** A mangled link opens For You. */
  getStateFromPath(path, config) {
    try {
      const state = getStateFromPath(path, config);
      const lacksCard = state?.routes.some(({ name, params }) => name === 'Composer' && !(params && 'card' in params));
      return lacksCard ? undefined : state;
    } catch {
      return undefined;
    }
  },
};
