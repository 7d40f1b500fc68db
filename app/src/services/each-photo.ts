import { camera } from './camera';
import type { Jpeg, PickedPhoto } from './camera-types';
import { failureOf } from './failure';

/**
 * Resolves with a message for each photo that failed, which costs none of the others. Photos take
 * turns, since each is some 50 MB while it is decoded.
 */
export async function withEachJpeg(
  picked: PickedPhoto[],
  work: (jpeg: Jpeg) => Promise<unknown>,
): Promise<string[]> {
  const failures: string[] = [];
  for (const photo of picked) {
    await camera.withJpeg(photo, work).catch((error) => failures.push(failureOf(error).message));
  }
  return failures;
}
