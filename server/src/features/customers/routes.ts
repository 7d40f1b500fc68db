import {
  customerChangesSchema,
  customerDetailSchema,
  customerQuerySchema,
  customerSchema,
  listedCustomerSchema,
  lookAlikeQuerySchema,
  lookAlikeSchema,
  newCustomerSchema,
  newSiteSchema,
  pageOf,
  siteChangesSchema,
  siteQuerySchema,
  siteSchema,
} from '@dispatch/domain';
import { byId, noContent, route, type Routes } from '../../http/api';
import { wholeList } from '../../services/paging';
import { requireRecord } from '../../services/records';
import { inWrite } from '../../services/scope';
import { listCustomers } from './customer-list';
import { addCustomer, deleteCustomer, readCustomer, updateCustomer } from './customers';
import { findLookAlikes } from './look-alikes';
import { addSite, deleteSite, listSites, updateSite } from './sites';

export const customerRoutes: Routes = async (api) => {
  api.get(
    '/customers',
    route('office', 'List or search customers', {
      querystring: customerQuerySchema,
      response: { 200: pageOf(listedCustomerSchema) },
    }),
    ({ scope, query }) => listCustomers(scope, query),
  );

  api.get(
    '/customer-look-alikes',
    route('office', 'Find the customers whom a new one may be', {
      querystring: lookAlikeQuerySchema,
      response: { 200: pageOf(lookAlikeSchema) },
    }),
    async ({ scope, query }) => wholeList(await findLookAlikes(scope, query)),
  );

  api.post(
    '/customers',
    route('office', 'Add a customer, with a first site if one is given', {
      body: newCustomerSchema,
      response: { 201: customerSchema },
    }),
    ({ scope, body }) => inWrite(scope, (write) => addCustomer(write, body)),
  );

  api.get(
    '/customers/:id',
    route('office', 'Read a customer with their sites', {
      params: byId,
      response: { 200: customerDetailSchema },
    }),
    ({ scope, params }) => readCustomer(scope, params.id),
  );

  api.patch(
    '/customers/:id',
    route('office', 'Change or archive a customer', {
      params: byId,
      body: customerChangesSchema,
      response: { 200: customerSchema },
    }),
    ({ scope, params, body }) => inWrite(scope, (write) => updateCustomer(write, params.id, body)),
  );

  api.delete(
    '/customers/:id',
    route('office', 'Delete a customer who has no orders', { params: byId, response: noContent }),
    ({ scope, params }) => inWrite(scope, (write) => deleteCustomer(write, params.id)),
  );

  api.get(
    '/sites',
    route('office', 'List sites', {
      querystring: siteQuerySchema,
      response: { 200: pageOf(siteSchema) },
    }),
    ({ scope, query }) => listSites(scope, query),
  );

  api.post(
    '/sites',
    route('office', 'Add a site', { body: newSiteSchema, response: { 201: siteSchema } }),
    ({ scope, body }) => inWrite(scope, (write) => addSite(write, body)),
  );

  api.get(
    '/sites/:id',
    route('office', 'Read a site', { params: byId, response: { 200: siteSchema } }),
    ({ scope, params }) => requireRecord(scope, 'sites', params.id),
  );

  api.patch(
    '/sites/:id',
    route('office', 'Change a site', {
      params: byId,
      body: siteChangesSchema,
      response: { 200: siteSchema },
    }),
    ({ scope, params, body }) => inWrite(scope, (write) => updateSite(write, params.id, body)),
  );

  api.delete(
    '/sites/:id',
    route('office', 'Delete a site that was never used', { params: byId, response: noContent }),
    ({ scope, params }) => inWrite(scope, (write) => deleteSite(write, params.id)),
  );
};
