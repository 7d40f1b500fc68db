import {
  customerDetailSchema,
  listedCustomerSchema,
  lookAlikeSchema,
  pageOf,
  siteSchema,
  type Customer,
  type CustomerChanges,
  type CustomerDetail,
  type CustomerQuery,
  type ListedCustomer,
  type LookAlike,
  type LookAlikeQuery,
  type NewCustomer,
  type NewSite,
  type Page,
  type Site,
  type SiteChanges,
} from '@dispatch/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { api } from '../../../services/api';
import { deleteCall, recordUrl, saveCall, type Saving } from '../common/calls';
import { pagedList, usePagedList } from '../common/paged-list';
import { useLive, type Live, type LiveList } from '../common/use-live';

export type CustomerFilter = Partial<Pick<CustomerQuery, 'q' | 'archived' | 'count'>>;

const customersApi = api.injectEndpoints({
  endpoints: (build) => ({
    customers: build.query(
      pagedList(listedCustomerSchema, (params: CustomerFilter) => ({ url: '/customers', params })),
    ),
    customer: build.query<CustomerDetail, string>({
      query: (id) => ({ url: recordUrl('customers', id), expect: customerDetailSchema }),
    }),
    firstArchived: build.query<Page<unknown>, CustomerFilter>({
      query: ({ q }) => ({ url: '/customers', params: { q, archived: true, limit: 1 } }),
    }),
    site: build.query<Site, string>({
      query: (id) => ({ url: recordUrl('sites', id), expect: siteSchema }),
    }),
    lookAlikes: build.query<Page<LookAlike>, LookAlikeQuery>({
      query: (params) => ({
        url: '/customer-look-alikes',
        params,
        expect: pageOf(lookAlikeSchema),
      }),
    }),
    saveCustomer: build.mutation<Customer, Saving<NewCustomer | CustomerChanges>>({
      query: saveCall('customers'),
    }),
    deleteCustomer: build.mutation<unknown, string>({ query: deleteCall('customers') }),
    saveSite: build.mutation<Site, Saving<NewSite | SiteChanges>>({ query: saveCall('sites') }),
    deleteSite: build.mutation<unknown, string>({ query: deleteCall('sites') }),
  }),
});

export const {
  useSaveCustomerMutation,
  useDeleteCustomerMutation,
  useSaveSiteMutation,
  useDeleteSiteMutation,
} = customersApi;

export function useCustomers(filter: CustomerFilter): LiveList<ListedCustomer> {
  return usePagedList(customersApi.endpoints.customers, filter);
}

/** Whether any archived customer passes the filter. Undefined until that is known. */
export function useHasArchived(filter: CustomerFilter | undefined): boolean | undefined {
  const query = customersApi.useFirstArchivedQuery(filter ?? skipToken);
  useLive(query);
  return query.currentData && query.currentData.items.length > 0;
}

export function useLookAlikes(typed: LookAlikeQuery): LookAlike[] {
  const isBlank = !Object.values(typed).some(Boolean);
  const { data } = customersApi.useLookAlikesQuery(isBlank ? skipToken : typed);
  return (!isBlank && data?.items) || [];
}

export function useCustomer(id: string | null | undefined): Live<CustomerDetail> {
  const query = customersApi.useCustomerQuery(id || skipToken);
  // While another customer loads, the last one's name and sites must not stand in.
  return useLive({ ...query, data: query.currentData });
}

export function useSite(id: string | null | undefined): Live<Site> {
  const query = customersApi.useSiteQuery(id || skipToken);
  return useLive({ ...query, data: query.currentData });
}
