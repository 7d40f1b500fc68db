import {
  actionReplySchema,
  additionRequestSchema,
  attemptRequestSchema,
  attentionSchema,
  completionRequestSchema,
  discardRequestSchema,
  orderDetailSchema,
  orderEditSchema,
  orderSchema,
  previewSchema,
  recordReplySchema,
  recordRequestSchema,
  reportChangesSchema,
  reportSchema,
  startRequestSchema,
  type StartRequest,
} from '@dispatch/domain';
import type { z } from 'zod';
import type { Row } from '../../db/schema';
import { byId, noContent, route, type Api, type Routes } from '../../http/api';
import { inSnapshot, inWrite, type Write } from '../../services/scope';
import { readOrder, type OrderRow } from '../orders/order-views';
import { answerDriver, type Outcome } from './actions';
import { addToCompletion } from './additions';
import { countAttention, markHandled } from './attention';
import { completeJob, reportAttempt, startJob } from './job-actions';
import { recordOnce } from './office-reports';
import { readOrderDetail } from './order-detail';
import { previewRecord, previewReopening } from './previews';
import { editReportedOrder } from './reopening';
import { discardPhoto, removeOfficePhoto } from './report-photos';

export const reportRoutes: Routes = async (api) => {
  driverRoutes(api);
  officeRoutes(api);

  api.get(
    '/orders/:id',
    route('signed-in', 'Read an order with its history, reports and photos', {
      params: byId,
      response: { 200: orderDetailSchema },
    }),
    ({ scope, params }) => inSnapshot(scope, (snapshot) => readOrderDetail(snapshot, params.id)),
  );
};

function driverRoutes(api: Api): void {
  // Having had the order is what counts: a driver who moved to the office may still have unsent work.
  function action<Request extends StartRequest>(
    path: string,
    kind: Row<'action_outcomes'>['kind'],
    summary: string,
    body: z.ZodType<Request>,
    decide: (write: Write, order: OrderRow, request: Request) => Promise<Outcome>,
  ): void {
    api.post(
      `/orders/:id/${path}`,
      route('signed-in', summary, { params: byId, body, response: { 200: actionReplySchema } }),
      ({ scope, params, body }) => {
        const request = body as Request;
        const sent = { kind, order_id: params.id, action_id: request.action_id };
        return answerDriver(scope, sent, (write, order) => decide(write, order, request));
      },
    );
  }

  action('start', 'start', 'Start a job', startRequestSchema, startJob);
  action('complete', 'completion', 'Complete a job', completionRequestSchema, completeJob);
  action(
    'attempt',
    'attempt',
    'Report that a job cannot be done',
    attemptRequestSchema,
    reportAttempt,
  );
  action('amend', 'addition', 'Add to your own completion', additionRequestSchema, addToCompletion);
  action(
    'discard-photo',
    'discard',
    'Say that a photo will not come',
    discardRequestSchema,
    discardPhoto,
  );
}

function officeRoutes(api: Api): void {
  api.patch(
    '/orders/:id',
    route('office', 'Edit, schedule, assign, cancel or reopen an order', {
      params: byId,
      body: orderEditSchema,
      response: { 200: orderSchema },
    }),
    ({ scope, params, body }) =>
      inWrite(scope, async (write) => {
        await editReportedOrder(write, params.id, body);
        return readOrder(write, params.id);
      }),
  );

  api.get(
    '/orders/:id/reopen/preview',
    route('office', 'See what reopening would do to containers if the work did not happen', {
      params: byId,
      response: { 200: previewSchema },
    }),
    ({ scope, params }) => previewReopening(scope, params.id),
  );

  api.post(
    '/orders/:id/record',
    route('office', 'Accept a refused completion, record a job as done, or correct one', {
      params: byId,
      body: recordRequestSchema,
      response: { 200: recordReplySchema },
    }),
    ({ scope, params, body }) => inWrite(scope, (write) => recordOnce(write, params.id, body)),
  );

  api.post(
    '/orders/:id/record/preview',
    route('office', 'See what recording would do to containers', {
      params: byId,
      body: recordRequestSchema,
      response: { 200: previewSchema },
    }),
    ({ scope, params, body }) => previewRecord(scope, params.id, body),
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

  api.get(
    '/attention',
    route('office', 'Count the orders that need attention', { response: { 200: attentionSchema } }),
    ({ scope }) => countAttention(scope),
  );

  api.delete(
    '/photos/:id',
    route('office', 'Remove a photo that the office added', { params: byId, response: noContent }),
    ({ scope, params }) => removeOfficePhoto(scope, params.id),
  );
}
