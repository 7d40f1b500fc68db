import {
  containerTypeSchema,
  type Company,
  type CompanyChanges,
  type ContainerType,
  type ContainerTypeChanges,
} from '@dispatch/domain';
import { api } from '../../../services/api';
import { deleteCall, saveCall, type Saving } from '../common/calls';
import { pagedList, usePagedList } from '../common/paged-list';
import type { LiveList } from '../common/use-live';

const companyApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeCompany: build.mutation<Company, Saving<CompanyChanges>>({
      query: ({ body }) => ({ method: 'PATCH', url: '/company', body }),
    }),
    containerTypes: build.query(
      pagedList(containerTypeSchema, () => ({ url: '/container-types' })),
    ),
    saveContainerType: build.mutation<ContainerType, Saving<ContainerTypeChanges>>({
      query: saveCall('container-types'),
    }),
    deleteContainerType: build.mutation<unknown, string>({ query: deleteCall('container-types') }),
  }),
});

export const {
  useChangeCompanyMutation,
  useSaveContainerTypeMutation,
  useDeleteContainerTypeMutation,
} = companyApi;

export function useContainerTypes(): LiveList<ContainerType> {
  return usePagedList(companyApi.endpoints.containerTypes, undefined);
}
