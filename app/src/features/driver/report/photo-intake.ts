import type { DriverSync, JobActions } from '@dispatch/sync';
import { toast } from '../../../components/toasts';
import { camera } from '../../../services/camera';
import { failureOf } from '../../../services/failure';

let last: Promise<unknown> = Promise.resolve();

/**
 * Prepares a picked photo and adds it to the job's form. Resolves with null, or with why it could
 * not. Photos take turns, since each is some 50 MB while it is decoded.
 */
export function takeInPhoto(
  actions: JobActions,
  orderId: string,
  pickedUri: string,
): Promise<string | null> {
  const outcome = last
    .then(() => camera.withJpeg(pickedUri, ({ uri }) => actions.addPhoto(orderId, uri)))
    .then(
      () => null,
      (error: unknown) => failureOf(error).message,
    );
  last = outcome;
  return outcome;
}

/** Resolves once every photo picked so far, on any screen, is in its form or has failed. */
export async function photosTakenIn(): Promise<void> {
  await last;
}

let picks = 0;

/** Keeps the job on the phone, whatever the office does, until `pick` has put its photos in the form. */
export async function expectingPhotos(
  actions: JobActions,
  orderId: string,
  pick: () => Promise<unknown>,
): Promise<void> {
  // Not awaited: a browser opens its picker only straight after the tap. A failed write shows
  // when the photo itself is saved.
  const expectFor = (id: string | null): void =>
    void actions.expectPhotos(id).catch(() => undefined);
  const thisPick = ++picks;
  expectFor(orderId);
  await pick().finally(() => thisPick === picks && expectFor(null));
}

/** Android may end the app while the camera is open. The photo then arrives at the next launch. */
export async function recoverPhotos({ view, actions }: DriverSync): Promise<void> {
  const orderId = view.value.cameraOrderId;
  if (!orderId) return;
  for (const uri of await camera.recover()) {
    const failure = await takeInPhoto(actions, orderId, uri);
    if (failure) toast.failed(failure);
    else toast.done('Your photo was kept. Continue the job to finish it.');
  }
  await actions.expectPhotos(null);
}
