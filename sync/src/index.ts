export * from './device';
export { Account } from './session/account';
export { ChangeFeed } from './session/change-feed';
export type { Connection } from './session/connection';
export { photoUploadCall } from './session/photo-upload';
export type { AccountRecord, Ending, SignIn } from './stored/account';
export type { Job } from './stored/job';
export { NoAnswer, Refusal, Transport, type Call, type RefusalReply } from './session/transport';
export { NotSaved, UnreadableRecord } from './stored/stored-record';
export { DriverSync, type StorageTrouble } from './driver-sync';
export type { JobActions } from './job-actions';
export { checkAttempt, checkCompletion } from './outbox/form-checks';
export { blankForm } from './outbox/forms';
export {
  isPhoto,
  photoFileName,
  type Basis,
  type FormEntries,
  type Notice,
  type PendingAction,
  type PendingPhoto,
  type ReportForm,
} from './stored/outbox';
export { agendaOf, countUnsent, hasUnsentWork, historyOf, type Agenda } from './workday/agenda';
export { adviseOnNumber, expectedContainers, type KnownContainer } from './workday/inventory';
export type { JobView, Stock, WorkView } from './workday/overlay';
