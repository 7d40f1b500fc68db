import { limits, messages } from '@dispatch/domain';
import type { JobView } from '@dispatch/sync';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { toast } from '../../../components/toasts';
import { camera } from '../../../services/camera';
import { CameraDenied, type PhotoSource } from '../../../services/camera-types';
import { failureOf } from '../../../services/failure';
import { useShift } from '../workday/use-workday';
import { expectingPhotos, photosTakenIn, takeInPhoto } from './photo-intake';

export interface PhotoPicking {
  /** How many picked photos are not in the form yet. */
  preparing: number;
  /** What went wrong since the camera or gallery was last opened. */
  failures: string[];
  cameraDenied: boolean;
  pick: (source: PhotoSource) => Promise<void>;
  /** Waits for the photos being prepared. False if one failed, which the driver has yet to see. */
  settle: () => Promise<boolean>;
}

export function usePhotoPicking({ job, form }: JobView): PhotoPicking {
  const { actions } = useShift().sync;
  const navigation = useNavigation();
  const [preparing, setPreparing] = useState(0);
  const [failures, setFailures] = useState<string[]>([]);
  const [cameraDenied, setCameraDenied] = useState(false);
  const failureCount = useRef(0);

  function report(failure: string): void {
    failureCount.current += 1;
    setFailures((earlier) => [...earlier, failure]);
    if (!navigation.isFocused()) toast.failed(failure);
  }

  async function takeIn(uri: string): Promise<void> {
    setPreparing((count) => count + 1);
    const failure = await takeInPhoto(actions, job.id, uri);
    if (failure) report(failure);
    setPreparing((count) => count - 1);
  }

  async function pick(source: PhotoSource): Promise<void> {
    const room = limits.photosPerReport - (form?.photos.length ?? 0) - preparing;
    setFailures([]);
    setCameraDenied(false);
    if (room <= 0) return report(messages.tooManyPhotos);
    try {
      await expectingPhotos(actions, job.id, async () =>
        Promise.all((await camera.pick(source, room)).map(takeIn)),
      );
    } catch (error) {
      setCameraDenied(error instanceof CameraDenied);
      report(failureOf(error).message);
    }
  }

  async function settle(): Promise<boolean> {
    const before = failureCount.current;
    await photosTakenIn();
    return failureCount.current === before;
  }

  return { preparing, failures, cameraDenied, pick, settle };
}
