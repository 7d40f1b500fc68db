import {
  containerDetailSchema,
  containerSchema,
  timelineEntrySchema,
  type Container,
  type ContainerChanges,
  type ContainerDetail,
  type ContainerQuery,
  type Page,
  type TimelineEntry,
} from '@dispatch/domain';
import { api } from '../../../services/api';
import { deleteCall, paged, recordUrl, saveCall, type Cursor, type Saving } from '../common/calls';
import { useLive, useLiveList, type Live, type LiveList } from '../common/use-live';

type ContainerFilter = Pick<ContainerQuery, 'q' | 'type_id' | 'state'>;

const containersApi = api.injectEndpoints({
  endpoints: (build) => ({
    containers: build.infiniteQuery<Page<Container>, ContainerFilter, Cursor>(
      paged(containerSchema, (params) => ({ url: '/containers', params })),
    ),
    container: build.query<ContainerDetail, string>({
      query: (id) => ({ url: recordUrl('containers', id), expect: containerDetailSchema }),
    }),
    timeline: build.infiniteQuery<Page<TimelineEntry>, string, Cursor>(
      paged(timelineEntrySchema, (id) => ({ url: `${recordUrl('containers', id)}/timeline` })),
    ),
    saveContainer: build.mutation<Container, Saving<ContainerChanges>>({
      query: saveCall('containers'),
    }),
    deleteContainer: build.mutation<unknown, string>({ query: deleteCall('containers') }),
  }),
});

export const { useSaveContainerMutation, useDeleteContainerMutation } = containersApi;

export function useContainers(filter: ContainerFilter): LiveList<Container> {
  return useLiveList(containersApi.useContainersInfiniteQuery(filter));
}

export function useContainerDetail(id: string): Live<ContainerDetail> {
  return useLive(containersApi.useContainerQuery(id));
}

export function useTimeline(id: string): LiveList<TimelineEntry> {
  return useLiveList(containersApi.useTimelineInfiniteQuery(id));
}
