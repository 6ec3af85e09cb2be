import type { Endpoint } from '../api';
import { accountEndpoints } from './accounts';
import { binderEndpoints } from './binders';
import { buylistEndpoints } from './buylists';
import { catalogEndpoints } from './catalog';
import { contentEndpoints } from './content';
import { floorEndpoints } from './floor';
import { attendeeEndpoints } from './attendees';
import { dealEndpoints } from './deals';
import { healthEndpoints } from './health';
import { imageEndpoints } from './images';
import { inventoryEndpoints } from './inventory';
import { messageEndpoints } from './messages';
import { missingCopyEndpoints } from './missingCopies';
import { offerEndpoints } from './offers';
import { pingEndpoints } from './pings';
import { raffleEndpoints } from './raffles';
import { reportEndpoints } from './reports';
import { rosterEndpoints } from './roster';
import { showEndpoints } from './shows';
import { staffEndpoints } from './staff';
import { uploadEndpoints } from './uploads';
import { walkEndpoints } from './walks';
import { wantEndpoints } from './wants';
import { xpEndpoints } from './xp';

export const endpoints: Endpoint[] = [
  ...accountEndpoints,
  ...binderEndpoints,
  ...buylistEndpoints,
  ...catalogEndpoints,
  ...contentEndpoints,
  ...floorEndpoints,
  ...attendeeEndpoints,
  ...dealEndpoints,
  ...healthEndpoints,
  ...imageEndpoints,
  ...inventoryEndpoints,
  ...messageEndpoints,
  ...missingCopyEndpoints,
  ...pingEndpoints,
  ...offerEndpoints,
  ...raffleEndpoints,
  ...reportEndpoints,
  ...rosterEndpoints,
  ...showEndpoints,
  ...staffEndpoints,
  ...uploadEndpoints,
  ...walkEndpoints,
  ...wantEndpoints,
  ...xpEndpoints,
];
