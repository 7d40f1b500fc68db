import {
  availabilityQuerySchema,
  availabilitySchema,
  containerChangesSchema,
  containerCountSchema,
  containerDetailSchema,
  containerListQuerySchema,
  containerSchema,
  containerTypeChangesSchema,
  containerTypeSchema,
  newContainerSchema,
  newContainerTypeSchema,
  pageOf,
  timelineEntrySchema,
} from '@dispatch/domain';
import { byId, noContent, route, type Routes } from '../../http/api';
import { wholeList } from '../../services/paging';
import { requireRecord } from '../../services/records';
import { inWrite } from '../../services/scope';
import { listContainers } from './container-list';
import {
  addContainerType,
  deleteContainerType,
  listContainerTypes,
  updateContainerType,
} from './container-types';
import { readContainer } from './container-views';
import { addContainer, deleteContainer, updateContainer } from './containers';
import { countContainers, readAvailability } from './stock';
import { readTimeline, timelineQuerySchema } from './timeline';

export const containerRoutes: Routes = async (api) => {
  api.get(
    '/containers',
    route('office', 'List or search containers', {
      querystring: containerListQuerySchema,
      response: { 200: pageOf(containerSchema) },
    }),
    ({ scope, query }) => listContainers(scope, query),
  );

  api.post(
    '/containers',
    route('office', 'Add a container', {
      body: newContainerSchema,
      response: { 201: containerDetailSchema },
    }),
    ({ scope, body }) => inWrite(scope, (write) => addContainer(write, body)),
  );

  api.get(
    '/containers/:id',
    route('office', 'Read a container', { params: byId, response: { 200: containerDetailSchema } }),
    ({ scope, params }) => readContainer(scope, params.id),
  );

  api.get(
    '/containers/:id/timeline',
    route('office', "List a container's moves, newest work first", {
      params: byId,
      querystring: timelineQuerySchema,
      response: { 200: pageOf(timelineEntrySchema) },
    }),
    ({ scope, params, query }) => readTimeline(scope, params.id, query),
  );

  api.patch(
    '/containers/:id',
    route('office', 'Change, move or retire a container', {
      params: byId,
      body: containerChangesSchema,
      response: { 200: containerDetailSchema },
    }),
    ({ scope, params, body }) => inWrite(scope, (write) => updateContainer(write, params.id, body)),
  );

  api.delete(
    '/containers/:id',
    route('office', 'Delete a container that has no history', {
      params: byId,
      response: noContent,
    }),
    ({ scope, params }) => inWrite(scope, (write) => deleteContainer(write, params.id)),
  );

  api.get(
    '/container-counts',
    route('office', 'Count the containers of each type in each state', {
      response: { 200: pageOf(containerCountSchema) },
    }),
    async ({ scope }) => wholeList(await countContainers(scope)),
  );

  api.get(
    '/container-types/:id/availability',
    route('office', 'Count the containers of a type that are in the yard, booked and due back', {
      params: byId,
      querystring: availabilityQuerySchema,
      response: { 200: availabilitySchema },
    }),
    ({ scope, params, query }) => readAvailability(scope, params.id, query),
  );

  api.get(
    '/container-types',
    route('office', 'List container types', { response: { 200: pageOf(containerTypeSchema) } }),
    async ({ scope }) => wholeList(await listContainerTypes(scope)),
  );

  api.post(
    '/container-types',
    route('admin', 'Add a container type', {
      body: newContainerTypeSchema,
      response: { 201: containerTypeSchema },
    }),
    ({ scope, body }) => inWrite(scope, (write) => addContainerType(write, body)),
  );

  api.get(
    '/container-types/:id',
    route('office', 'Read a container type', {
      params: byId,
      response: { 200: containerTypeSchema },
    }),
    ({ scope, params }) => requireRecord(scope, 'container_types', params.id),
  );

  api.patch(
    '/container-types/:id',
    route('admin', 'Change a container type', {
      params: byId,
      body: containerTypeChangesSchema,
      response: { 200: containerTypeSchema },
    }),
    ({ scope, params, body }) =>
      inWrite(scope, (write) => updateContainerType(write, params.id, body)),
  );

  api.delete(
    '/container-types/:id',
    route('admin', 'Delete a container type that nothing uses', {
      params: byId,
      response: noContent,
    }),
    ({ scope, params }) => inWrite(scope, (write) => deleteContainerType(write, params.id)),
  );
};
