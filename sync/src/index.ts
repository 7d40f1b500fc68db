export * from './device';
export { Account, type SignInRoute } from './session/account';
export { ChangeFeed } from './session/change-feed';
export type { Connection } from './session/connection';
export type { AccountRecord, Ending } from './session/sign-in';
export { NoAnswer, Refusal, Transport, type Call } from './session/transport';
export { NotSaved, UnreadableRecord } from './stored-record';
export type { Watched } from './watched';
