import type { DriverSync, FormKind, JobActions } from '@dispatch/sync';
import { toast } from '../../../components/toasts';
import { camera } from '../../../services/camera';
import type { PickedPhoto } from '../../../services/camera-types';
import { failureOf } from '../../../services/failure';

/** The form that a photo is for. */
export interface PhotoTarget {
  orderId: string;
  kind: FormKind;
}

let last: Promise<unknown> = Promise.resolve();

/**
 * Prepares a picked photo and adds it to its form. Resolves with null, or with why it could not.
 * Photos take turns, since each is some 50 MB while it is decoded.
 */
export function takeInPhoto(
  actions: JobActions,
  { orderId, kind }: PhotoTarget,
  picked: PickedPhoto,
): Promise<string | null> {
  const outcome = last
    .then(() =>
      camera.withJpeg(picked, ({ uri, source, taken_at }) =>
        actions.addPhoto(orderId, uri, { kind, source, file_taken_at: taken_at }),
      ),
    )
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
  { orderId, kind }: PhotoTarget,
  pick: () => Promise<unknown>,
): Promise<void> {
  // Not awaited: a browser opens its picker only straight after the tap. A failed write shows
  // when the photo itself is saved.
  const expectFor = (id: string | null): void =>
    void actions.expectPhotos(id, kind).catch(() => undefined);
  const thisPick = ++picks;
  expectFor(orderId);
  await pick().finally(() => thisPick === picks && expectFor(null));
}

/**
 * The system may end the app while the camera is open. On Android the photo then arrives at the
 * next launch. In a browser it is lost, and the form has to say so.
 */
export async function recoverPhotos({ view, actions }: DriverSync): Promise<void> {
  const { cameraOrderId: orderId, cameraForm: kind } = view.value;
  if (!orderId) return;
  let kept = false;
  for (const picked of await camera.recover()) {
    const failure = await takeInPhoto(actions, { orderId, kind }, picked);
    if (failure) toast.failed(failure);
    else toast.done('Your photo was kept. Continue the job to finish it.');
    kept ||= !failure;
  }
  await (kept ? actions.expectPhotos(null) : actions.noteMissedPhoto());
}
