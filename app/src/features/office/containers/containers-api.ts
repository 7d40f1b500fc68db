import {
  availabilitySchema,
  containerCountSchema,
  containerDetailSchema,
  containerSchema,
  pageOf,
  timelineEntrySchema,
  type Availability,
  type AvailabilityQuery,
  type Container,
  type ContainerChanges,
  type ContainerCount,
  type ContainerDetail,
  type ContainerListQuery,
  type NewContainer,
  type Page,
  type TimelineEntry,
} from '@dispatch/domain';
import { api } from '../../../services/api';
import { deleteCall, recordUrl, saveCall, type Saving } from '../common/calls';
import { pagedList, usePagedList } from '../common/paged-list';
import { useLive, type Live, type LiveList } from '../common/use-live';

export type ContainerFilter = Omit<ContainerListQuery, 'cursor' | 'limit'>;

/** Every entry brings photos to load. */
const TIMELINE_PAGE = 20;

const containersApi = api.injectEndpoints({
  endpoints: (build) => ({
    containers: build.query(
      pagedList(containerSchema, (params: ContainerFilter) => ({ url: '/containers', params })),
    ),
    container: build.query<ContainerDetail, string>({
      query: (id) => ({ url: recordUrl('containers', id), expect: containerDetailSchema }),
    }),
    timeline: build.query(
      pagedList(
        timelineEntrySchema,
        (id: string) => ({ url: `${recordUrl('containers', id)}/timeline` }),
        TIMELINE_PAGE,
      ),
    ),
    containerCounts: build.query<Page<ContainerCount>, void>({
      query: () => ({ url: '/container-counts', expect: pageOf(containerCountSchema) }),
    }),
    availability: build.query<Availability, AvailabilityQuery & { typeId: string }>({
      query: ({ typeId, ...params }) => ({
        url: `${recordUrl('container-types', typeId)}/availability`,
        params,
        expect: availabilitySchema,
      }),
    }),
    saveContainer: build.mutation<Container, Saving<NewContainer | ContainerChanges>>({
      query: saveCall('containers'),
    }),
    deleteContainer: build.mutation<unknown, string>({ query: deleteCall('containers') }),
  }),
});

export const { useSaveContainerMutation, useDeleteContainerMutation } = containersApi;

export function useContainers(filter: ContainerFilter): LiveList<Container> {
  return usePagedList(containersApi.endpoints.containers, filter);
}

export function useContainerDetail(id: string): Live<ContainerDetail> {
  return useLive(containersApi.useContainerQuery(id));
}

export function useTimeline(id: string): LiveList<TimelineEntry> {
  return usePagedList(containersApi.endpoints.timeline, id);
}

export function useContainerCounts(): ContainerCount[] | undefined {
  return useLive(containersApi.useContainerCountsQuery()).data?.items;
}

export function useAvailability(typeId: string, query: AvailabilityQuery): Live<Availability> {
  const read = containersApi.useAvailabilityQuery({ typeId, ...query });
  // Another day's figures must not stand in.
  return useLive({ ...read, data: read.currentData });
}
