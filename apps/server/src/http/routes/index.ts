import type { Endpoint } from '../api';
import { accountEndpoints } from './accounts';
import { catalogEndpoints } from './catalog';
import { healthEndpoints } from './health';
import { imageEndpoints } from './images';
import { inventoryEndpoints } from './inventory';
import { pingEndpoints } from './pings';
import { rosterEndpoints } from './roster';
import { showEndpoints } from './shows';

export const endpoints: Endpoint[] = [
  ...accountEndpoints,
  ...catalogEndpoints,
  ...healthEndpoints,
  ...imageEndpoints,
  ...inventoryEndpoints,
  ...pingEndpoints,
  ...rosterEndpoints,
  ...showEndpoints,
];
