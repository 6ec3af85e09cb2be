import { admin } from './admin';
import { common } from './common';
import { content } from './content';
import { deals } from './deals';
import { device } from './device';
import { directory } from './directory';
import { floor } from './floor';
import { inbox } from './inbox';
import { inventory } from './inventory';
import { offers } from './offers';
import { organizer } from './organizer';
import { pings } from './pings';
import { raffles } from './raffles';
import { reports } from './reports';
import { search } from './search';
import { settings } from './settings';
import { shows } from './shows';
import { signIn } from './signIn';
import { staff } from './staff';
import { vendor } from './vendor';
import { walk } from './walk';
import { wants } from './wants';
import { xp } from './xp';

/** One namespace for each part of the app. */
export const strings = {
  admin,
  common,
  content,
  deals,
  device,
  directory,
  floor,
  inbox,
  inventory,
  offers,
  organizer,
  pings,
  raffles,
  reports,
  search,
  settings,
  shows,
  signIn,
  staff,
  vendor,
  walk,
  wants,
  xp,
};
