import type { Endpoint } from '../api';
import { accountEndpoints } from './accounts';
import { binderEndpoints } from './binders';
import { buylistEndpoints } from './buylists';
import { catalogEndpoints } from './catalog';
import { floorEndpoints } from './floor';
import { attendeeEndpoints } from './attendees';
import { healthEndpoints } from './health';
import { imageEndpoints } from './images';
import { inventoryEndpoints } from './inventory';
import { pingEndpoints } from './pings';
import { rosterEndpoints } from './roster';
import { showEndpoints } from './shows';

export const endpoints: Endpoint[] = [
  ...accountEndpoints,
  ...binderEndpoints,
  ...buylistEndpoints,
  ...catalogEndpoints,
  ...floorEndpoints,
  ...attendeeEndpoints,
  ...healthEndpoints,
  ...imageEndpoints,
  ...inventoryEndpoints,
  ...pingEndpoints,
  ...rosterEndpoints,
  ...showEndpoints,
];
