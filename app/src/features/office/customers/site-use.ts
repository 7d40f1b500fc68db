import { containerSchema, limits, orderSchema, type Container, type Order } from '@dispatch/domain';
import { api } from '../../../services/api';
import { pagedList, usePagedList } from '../common/paged-list';
import type { LiveList } from '../common/use-live';

/** One site, or all of a customer's. */
export type Sites = { site_id: string } | { customer_id: string };

// The longest pages, since warnings are worked out from these lists.
const siteUseApi = api.injectEndpoints({
  endpoints: (build) => ({
    standingContainers: build.query(
      pagedList(
        containerSchema,
        (params: Sites) => ({ url: '/containers', params }),
        limits.maxPageSize,
      ),
    ),
    openOrders: build.query(
      pagedList(
        orderSchema,
        (sites: Sites) => ({ url: '/orders', params: { ...sites, open: true } }),
        limits.maxPageSize,
      ),
    ),
  }),
});

export interface SiteUse {
  containers: LiveList<Container>;
  openOrders: LiveList<Order>;
}

/** What stands at these sites, and what is ordered for them. */
export function useSiteUse(sites: Sites, exceptOrderId?: string): SiteUse {
  const orders = usePagedList(siteUseApi.endpoints.openOrders, sites);
  return {
    containers: usePagedList(siteUseApi.endpoints.standingContainers, sites),
    openOrders: { ...orders, data: orders.data?.filter(({ id }) => id !== exceptOrderId) },
  };
}
