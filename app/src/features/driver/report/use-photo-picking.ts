import { messages } from '@dispatch/domain';
import { photoRoom, type FormKind, type JobView } from '@dispatch/sync';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { toast } from '../../../components/toasts';
import { camera } from '../../../services/camera';
import { CameraDenied, type PhotoSource, type PickedPhoto } from '../../../services/camera-types';
import { failureOf } from '../../../services/failure';
import { useShift } from '../workday/use-workday';
import { expectingPhotos, photosTakenIn, takeInPhoto } from './photo-intake';

/** What went wrong since the driver last picked or removed a photo. */
export interface PhotoTrouble {
  reasons: string[];
  /** How many picked photos did not get into the form. */
  lost: number;
  cameraDenied: boolean;
}

export interface PhotoPicking {
  /** How many more photos the form takes. */
  room: number;
  /** How many picked photos are not in the form yet. */
  preparing: number;
  trouble: PhotoTrouble | null;
  pick: (source: PhotoSource) => Promise<void>;
  remove: (photoId: string) => Promise<void>;
  /** Waits for the photos being prepared. False if one failed, which the driver has yet to see. */
  settle: () => Promise<boolean>;
}

export function usePhotoPicking(view: JobView, kind: FormKind): PhotoPicking {
  const { actions } = useShift().sync;
  const navigation = useNavigation();
  const [preparing, setPreparing] = useState(0);
  const [trouble, setTrouble] = useState<PhotoTrouble | null>(null);
  const failureCount = useRef(0);
  const target = { orderId: view.job.id, kind };
  const room = photoRoom(view, kind);

  function report(reason: string, { lost = 0, cameraDenied = false } = {}): void {
    failureCount.current += 1;
    setTrouble((earlier) => ({
      reasons: [...new Set(earlier?.reasons).add(reason)],
      lost: (earlier?.lost ?? 0) + lost,
      cameraDenied,
    }));
    if (!navigation.isFocused()) toast.failed(reason);
  }

  async function takeIn(picked: PickedPhoto): Promise<void> {
    setPreparing((count) => count + 1);
    const failure = await takeInPhoto(actions, target, picked);
    if (failure) report(failure, { lost: 1 });
    setPreparing((count) => count - 1);
  }

  async function pick(source: PhotoSource): Promise<void> {
    setTrouble(null);
    if (room <= preparing) return report(messages.tooManyPhotos);
    try {
      await expectingPhotos(actions, target, async () =>
        Promise.all((await camera.pick(source, room - preparing)).map(takeIn)),
      );
    } catch (error) {
      report(failureOf(error).message, { cameraDenied: error instanceof CameraDenied });
    }
  }

  async function remove(photoId: string): Promise<void> {
    await actions.removePhoto(target.orderId, photoId);
    setTrouble(null);
  }

  async function settle(): Promise<boolean> {
    const before = failureCount.current;
    await photosTakenIn();
    return failureCount.current === before;
  }

  return { room, preparing, trouble, pick, remove, settle };
}
