export * from './device';
export { Account } from './session/account';
export { ChangeFeed } from './session/change-feed';
export type { Connection } from './session/connection';
export { photoUploadCall } from './session/photo-upload';
export type { AccountRecord, Ending, SignIn } from './stored/account';
export type { Basis, Job } from './stored/job';
export { NoAnswer, Refusal, Transport, type Call, type RefusalReply } from './session/transport';
export { NotSaved, UnreadableRecord } from './stored/stored-record';
export { DriverSync, type StorageTrouble } from './driver-sync';
export type { JobActions, PhotoOrigin } from './job-actions';
export { checkForm, photoRoom } from './outbox/form-checks';
export { entriesOf, formOf, isFilledIn, switchProblem } from './outbox/forms';
export { isKeptForOffice } from './sent/kept-refusals';
export type { OwnReport } from './sent/own-reports';
export { isPhoto, type PendingAction, type PendingPhoto } from './stored/actions';
export {
  photoFileName,
  type FormEntries,
  type FormKind,
  type Notice,
  type ReportForm,
} from './stored/outbox';
export {
  agendaOf,
  countUnsent,
  hasUnsentWork,
  historyOf,
  isStop,
  nextStop,
  type Agenda,
  type HistoryEntry,
} from './workday/agenda';
export {
  adviseOnNumber,
  expectedContainers,
  type KnownContainer,
  type NumberAdvice,
} from './workday/inventory';
export type { JobView, Receipt } from './workday/job-view';
export type { FieldChange, News, NewsField } from './workday/news';
export type { Stock, WorkView } from './workday/overlay';
