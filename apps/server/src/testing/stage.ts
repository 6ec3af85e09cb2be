// A test server with a show, a collector and a stocked vendor, for tests that cannot load the server into their own
// process. It sends them the details, and stops when they disconnect.
import { inventoryRoutes } from '@card-show/core';

import './compileOnce';
import { startTestServer } from '.';

const server = await startTestServer();
const show = await server.show();
const collector = await server.collector(show, { name: 'Robin' });
const vendor = await server.vendor(show, { businessName: 'Mint Corner', table: 'B12' });
const file = Buffer.from('name,set,number,qty,price\nCharizard,Base Set,4/102,2,350');
await vendor.call(inventoryRoutes.confirm, { params: await vendor.call(inventoryRoutes.upload, { file }) });

process.once('disconnect', () => void server.close());
process.send?.({ url: server.url, collectorToken: collector.token, vendorToken: vendor.token });
