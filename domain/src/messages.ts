import { limits } from './limits';

/** Wording that the app and the server share. */
export const messages = {
  wrongCredentials: 'E-mail or password incorrect',
  invitationExpired: 'Invitation no longer valid – ask your office for a new one.',
  deactivated: 'This account has been deactivated. Ask your office.',
  signInAgain: 'Please sign in again.',
  numberInUse: 'Number already in use',
  staleOrder: 'This order was changed by someone else',
  orderCancelled: 'This order was cancelled by the office',
  orderReassigned: 'This job is no longer assigned to you',
  photoRequired: 'Add at least one photo',
  tooManyPhotos: `A report can have at most ${limits.photosPerReport} photos`,
  problemRequired: 'Say what the problem is',
  cancelReasonRequired: 'Give a reason for cancelling',
  noAnswer: "Can't reach the server. Check the connection and try again.",
} as const;
