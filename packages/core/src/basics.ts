// What signing in needs. The web app's first load imports this, since the index would bring every domain.
export * from './domains/signIn';
export * from './protocol/route';
export type { RefusalBody, RefusalCode } from './protocol/refusals';
export * from './rules/time';
