import { SERVER_URL } from './network/address';

/** The full address of a path on our server, such as a stored image's `url`. */
export const serverUrl = (path: string): string => `${SERVER_URL}${path}`;

/** A link that opens the app at `path`, such as "join/ABC234". */
export const appLink = (path: string): string => serverUrl(`/app/${path}`);
