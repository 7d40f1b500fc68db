import type { Photo } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ConfirmedButton } from '../../../../components/confirmed-button';
import { PhotoGrid, type PhotoGridProps } from '../../../photos/photo-grid';
import { useRemovePhotoMutation } from './record-api';

/** An order's photos. Those that the office added can be removed, and a driver's never. */
export function OrderPhotos(props: Omit<PhotoGridProps, 'action'>): ReactElement {
  const [removePhoto] = useRemovePhotoMutation();
  const action = ({ id, by_office }: Photo): ReactElement | false =>
    by_office && (
      <ConfirmedButton
        label="Remove photo"
        icon="delete-outline"
        question="Remove this photo?"
        consequence="It is deleted for good."
        onConfirm={() => removePhoto(id).unwrap()}
      />
    );
  return <PhotoGrid {...props} action={action} />;
}
