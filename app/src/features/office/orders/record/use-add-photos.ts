import { limits, type OrderDetail, type Photo } from '@dispatch/domain';
import { useWrite, type WriteState } from '../../../../components/use-write';
import { camera } from '../../../../services/camera';
import { useAddPhotosMutation } from './record-api';

/** The photos that belong to no report. */
export function loosePhotos({ photos, reports }: OrderDetail): Photo[] {
  const reported = reports.flatMap(({ photo_ids }) => photo_ids);
  return photos.filter(({ id }) => !reported.includes(id));
}

interface PhotoAdder extends Omit<WriteState, 'run'> {
  /** Every readable file is added, and the complaint names the others. */
  add: () => Promise<void>;
}

export function useAddPhotos(orderId: string, onAdded?: (photos: Photo[]) => void): PhotoAdder {
  const [addPhotos] = useAddPhotosMutation();
  const { run, ...state } = useWrite();
  const add = (): Promise<void> =>
    run(async () => {
      const picked = await camera.pick('gallery', limits.photosPerReport);
      if (picked.length === 0) return;
      const { added, failures } = await addPhotos({ orderId, picked }).unwrap();
      onAdded?.(added);
      if (failures.length > 0) throw new Error([...new Set(failures)].join('\n'));
    });
  return { ...state, add };
}
