import { buildWeb } from './web-build';

await buildWeb();
