import AsyncStorage from '@react-native-async-storage/async-storage';

import { newId } from '../lib/ids';
import { locator } from './location/locator';
import { SERVER_URL } from './network/address';
import { inParts } from './network/inParts';
import { createSocketConnection } from './network/socketConnection';
import { createTransport } from './network/transport';
import { notifier } from './push/notifier';
import { largeStorage } from './storage/largeStorage';
import { secretStorage } from './storage/secretStorage';
import type { Services } from './types';

export const createDeviceServices = (serverUrl = SERVER_URL): Services => ({
  transport: inParts(createTransport(serverUrl), newId),
  connection: createSocketConnection(serverUrl),
  storage: { secret: secretStorage, small: AsyncStorage, large: largeStorage },
  locator,
  notifier,
});
