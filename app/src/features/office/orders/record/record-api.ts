import {
  isoTime,
  previewSchema,
  recordReplySchema,
  type Order,
  type Photo,
  type Preview,
  type RecordRequest,
} from '@dispatch/domain';
import { photoUploadCall } from '@dispatch/sync';
import { currentConnection } from '../../../../services/account';
import { api, outcomeOf } from '../../../../services/api';
import type { PickedPhoto } from '../../../../services/camera-types';
import { device } from '../../../../services/device';
import { withEachJpeg } from '../../../../services/each-photo';
import { deleteCall, recordUrl, saveCall, type Saving } from '../../common/calls';

/** What the office says about an order's work. */
export type Entry = Partial<Omit<RecordRequest, 'action_id' | 'version'>>;

/** A change to the record, or a reopening of work that never happened. */
export interface Proposal {
  order: Pick<Order, 'id' | 'version'>;
  entry: Entry | 'undo';
}

interface Uploads {
  added: Photo[];
  /** One for each file that was not added. */
  failures: string[];
}

async function uploadPhotos(orderId: string, picked: PickedPhoto[]): Promise<Uploads> {
  const added: Photo[] = [];
  const failures = await withEachJpeg(picked, async (jpeg) => {
    const connection = currentConnection();
    const photo = {
      id: device.newId(),
      taken_at: isoTime(connection.now()),
      source: jpeg.source,
      file_taken_at: jpeg.taken_at,
    };
    added.push(await connection.call(photoUploadCall(orderId, photo, jpeg)));
  });
  return { added, failures };
}

export const recordApi = api.injectEndpoints({
  endpoints: (build) => ({
    record: build.mutation<
      { order: Order },
      { id: string; body: Entry & Pick<RecordRequest, 'action_id' | 'version'> }
    >({
      query: ({ id, body }) => ({
        method: 'POST',
        url: `${recordUrl('orders', id)}/record`,
        body,
        expect: recordReplySchema,
      }),
    }),
    preview: build.query<Preview, Proposal>({
      keepUnusedDataFor: 0,
      query: ({ order: { id, version }, entry }) =>
        entry === 'undo'
          ? { url: `${recordUrl('orders', id)}/reopen/preview`, expect: previewSchema }
          : {
              method: 'POST',
              url: `${recordUrl('orders', id)}/record/preview`,
              body: { ...entry, version, action_id: device.newId() },
              expect: previewSchema,
            },
    }),
    changeReport: build.mutation<unknown, Required<Saving<{ handled: boolean }>>>({
      query: saveCall('reports'),
    }),
    addPhotos: build.mutation<Uploads, { orderId: string; picked: PickedPhoto[] }>({
      queryFn: ({ orderId, picked }) => outcomeOf(uploadPhotos(orderId, picked)),
    }),
    removePhoto: build.mutation<unknown, string>({ query: deleteCall('photos') }),
  }),
});

export const { useChangeReportMutation, useAddPhotosMutation, useRemovePhotoMutation } = recordApi;
