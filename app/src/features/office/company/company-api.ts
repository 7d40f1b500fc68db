import {
  containerTypeSchema,
  type Company,
  type CompanyChanges,
  type ContainerType,
  type ContainerTypeChanges,
  type Page,
} from '@dispatch/domain';
import { api } from '../../../services/api';
import { deleteCall, paged, saveCall, type Cursor, type Saving } from '../common/calls';
import { useLiveList, type LiveList } from '../common/use-live';

const companyApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeCompany: build.mutation<Company, CompanyChanges>({
      query: (body) => ({ method: 'PATCH', url: '/company', body }),
    }),
    containerTypes: build.infiniteQuery<Page<ContainerType>, void, Cursor>(
      paged(containerTypeSchema, () => ({ url: '/container-types' })),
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
  return useLiveList(companyApi.useContainerTypesInfiniteQuery());
}
