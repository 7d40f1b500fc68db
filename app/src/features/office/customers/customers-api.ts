import {
  customerDetailSchema,
  customerSchema,
  type Customer,
  type CustomerChanges,
  type CustomerDetail,
  type CustomerQuery,
  type NewSite,
  type Page,
  type Site,
  type SiteChanges,
} from '@dispatch/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { api } from '../../../services/api';
import { deleteCall, paged, recordUrl, saveCall, type Cursor, type Saving } from '../common/calls';
import { useLive, useLiveList, type Live, type LiveList } from '../common/use-live';

type CustomerFilter = Partial<Pick<CustomerQuery, 'q' | 'archived'>>;

const customersApi = api.injectEndpoints({
  endpoints: (build) => ({
    customers: build.infiniteQuery<Page<Customer>, CustomerFilter, Cursor>(
      paged(customerSchema, (params) => ({ url: '/customers', params })),
    ),
    customer: build.query<CustomerDetail, string>({
      query: (id) => ({ url: recordUrl('customers', id), expect: customerDetailSchema }),
    }),
    saveCustomer: build.mutation<Customer, Saving<CustomerChanges>>({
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

export function useCustomers(filter: CustomerFilter): LiveList<Customer> {
  return useLiveList(customersApi.useCustomersInfiniteQuery(filter));
}

export function useCustomer(id: string | null | undefined): Live<CustomerDetail> {
  const query = customersApi.useCustomerQuery(id || skipToken);
  // While another customer loads, the last one's name and sites must not stand in.
  return useLive({ ...query, data: query.currentData });
}
