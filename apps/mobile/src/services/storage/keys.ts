export const TOKEN_KEY = 'session-token';

/** Tokens that were signed out of here, until the server has ended them too. */
export const SIGNED_OUT_TOKENS_KEY = 'signed-out-tokens';
