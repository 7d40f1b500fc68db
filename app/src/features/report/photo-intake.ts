import type { DriverSync, JobActions } from '@dispatch/sync';
import { toast } from '../../components/toasts';
import { camera } from '../../services/camera';
import { failureOf } from '../../services/failure';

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
