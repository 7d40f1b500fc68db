import { clockFormat, orderTypeLabels, type WorkQuery } from '@dispatch/domain';
import { hash } from 'node:crypto';
import type { Scope } from '../../../services/scope';
import { yesOrNo, type Listing } from './listing';
import { readWork, statusOf, type WorkRow, type WorkStatus } from './work-rows';

// Swedish spells a time as YYYY-MM-DD HH:MM.
const wallClock = clockFormat('sv-SE', { dateStyle: 'short', timeStyle: 'short' });

/** Only a row that says "Done" is to be billed. */
const STATUS_LABELS: Record<WorkStatus, string> = {
  done: 'Done',
  unsettled: 'Refused, not settled',
  void: 'Void',
};

/** Made of the id that the sender gave, so it is the same for a job sent again after a restore. */
function jobId({ first_entered_by, first_action_id }: WorkRow): string {
  const digits = hash('sha256', `${first_entered_by} ${first_action_id}`);
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export async function workListing(scope: Scope, query: WorkQuery): Promise<Listing<WorkRow>> {
  return {
    title: 'Work',
    columns: [
      { heading: 'Order', width: 8, type: 'number', value: (job) => job.order_number },
      {
        heading: 'Time',
        width: 17,
        type: 'time',
        value: ({ at }) => wallClock(Date.parse(at), scope.company.time_zone),
      },
      {
        heading: 'Result',
        width: 12,
        value: ({ kind }) => (kind === 'attempt' ? 'Wasted trip' : 'Completed'),
      },
      { heading: 'Status', width: 19, value: (job) => STATUS_LABELS[statusOf(job)] },
      { heading: 'Customer', width: 30, value: (job) => job.customer_name },
      { heading: 'Address', width: 38, value: (job) => job.site_address },
      { heading: 'Type', width: 16, value: ({ type }) => type && orderTypeLabels[type] },
      { heading: 'Container type', width: 16, value: (job) => job.container_type_name },
      { heading: 'Placed', width: 11, value: (job) => job.placed_number },
      { heading: 'Collected', width: 11, value: (job) => job.collected_number },
      { heading: 'Material', width: 18, value: (job) => job.material },
      { heading: 'Weight', width: 11, value: (job) => job.weight_note },
      { heading: 'Days on site', width: 12, type: 'number', value: (job) => job.days_on_site },
      { heading: 'Price note', width: 22, value: (job) => job.price_note },
      { heading: 'Driver', width: 18, value: (job) => job.driver_name },
      { heading: 'Problem', width: 30, value: (job) => job.problem },
      { heading: 'Corrected', width: 11, value: ({ corrected }) => yesOrNo(corrected !== '[]') },
      { heading: 'Entered by office', width: 17, value: (job) => yesOrNo(job.by_office) },
      {
        heading: 'Needs attention',
        width: 16,
        value: ({ flagged, handled_at }) => yesOrNo(flagged && !handled_at),
      },
      { heading: 'Job ID', width: 38, value: jobId },
      { heading: 'Last changed', width: 25, value: (job) => job.changed_at },
    ],
    batches: await readWork(scope, query),
  };
}
