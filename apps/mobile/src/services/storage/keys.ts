export const TOKEN_KEY = 'session-token';

/** The email that a code was sent to, and when. */
export const AWAITED_CODE_KEY = 'awaited-code';

/** Tokens that were signed out of here, until the server has ended them too. */
export const SIGNED_OUT_TOKENS_KEY = 'signed-out-tokens';

/** This browser's last answer to the location question was Allow. */
export const LOCATION_ALLOWED_KEY = 'location-allowed';
