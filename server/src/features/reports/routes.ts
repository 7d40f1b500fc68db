import {
  actionReplySchema,
  attemptRequestSchema,
  completionRequestSchema,
  orderDetailSchema,
  reportChangesSchema,
  reportSchema,
  startRequestSchema,
} from '@dispatch/domain';
import { byId, route, type Routes } from '../../http/api';
import { inSnapshot, inWrite } from '../../services/scope';
import { performOnce } from './actions';
import { completeJob, reportAttempt, startJob } from './job-actions';
import { readOrderDetail } from './order-detail';
import { markHandled } from './reports';

const onOrder = { params: byId, response: { 200: actionReplySchema } };

export const reportRoutes: Routes = async (api) => {
  // Having had the order is what counts: a driver who moved to the office may still have unsent work.
  api.post(
    '/orders/:id/start',
    route('signed-in', 'Start a job', { ...onOrder, body: startRequestSchema }),
    ({ scope, params, body }) =>
      performOnce(
        scope,
        { kind: 'start', order_id: params.id, action_id: body.action_id },
        (write) => startJob(write, body),
      ),
  );

  api.post(
    '/orders/:id/complete',
    route('signed-in', 'Complete a job', { ...onOrder, body: completionRequestSchema }),
    ({ scope, params, body }) =>
      performOnce(
        scope,
        { kind: 'completion', order_id: params.id, action_id: body.action_id },
        (write) => completeJob(write, body),
      ),
  );

  api.post(
    '/orders/:id/attempt',
    route('signed-in', 'Report that a job cannot be done', {
      ...onOrder,
      body: attemptRequestSchema,
    }),
    ({ scope, params, body }) =>
      performOnce(
        scope,
        { kind: 'attempt', order_id: params.id, action_id: body.action_id },
        (write) => reportAttempt(write, body),
      ),
  );

  api.get(
    '/orders/:id',
    route('signed-in', 'Read an order with its history, reports and photos', {
      params: byId,
      response: { 200: orderDetailSchema },
    }),
    ({ scope, params }) => inSnapshot(scope, (snapshot) => readOrderDetail(snapshot, params.id)),
  );

  api.patch(
    '/reports/:id',
    route('office', 'Mark a report as handled, or undo that', {
      params: byId,
      body: reportChangesSchema,
      response: { 200: reportSchema },
    }),
    ({ scope, params, body }) =>
      inWrite(scope, (write) => markHandled(write, params.id, body.handled)),
  );
};
