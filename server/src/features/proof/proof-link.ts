import type { Scope } from '../../services/scope';

export const proofSubject = (orderId: string): string => `proof ${orderId}`;

/** A browser that opens a page sends no token, so the link is signed, like a photo's. */
export function proofUrl({ photoLinks, now }: Scope, orderId: string): string {
  return `/orders/${orderId}/proof?${photoLinks.passFor(proofSubject(orderId), now)}`;
}
