import {
  acceptanceDoubts,
  changedFields,
  completionErrors,
  orderFieldsSchema,
  orderTypeLabels,
  type Order,
  type OrderDetail,
  type Report,
} from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Text } from 'react-native-paper';
import type { z } from 'zod';
import { Banner } from '../../../../components/banner';
import { ActionButton } from '../../../../components/buttons';
import { FormChips } from '../../../../components/chips';
import { Dialog } from '../../../../components/dialog';
import { FormFailure, useCheckedForm } from '../../../../components/form';
import { toast } from '../../../../components/toasts';
import { countOf, joinParts } from '../../../../utils/format';
import { useCompanyTime } from '../../common/use-company-time';
import { ContainerTypeField } from '../../company/container-type-field';
import { PlaceFields } from '../../customers/place-fields';
import { workOf } from '../order-words';
import { useSeenOrder, type OrderDialogProps } from '../use-seen-order';
import { useContainerChanges } from './container-changes';
import { ProofField, proofSchema } from './proof-field';
import type { Entry } from './record-api';
import { useRecord } from './use-record';
import { NumberFields, numbersSchema } from './work-fields';

/** What the office may have to supply, where a report lacks it. */
const gapsSchema = numbersSchema.extend({
  ...orderFieldsSchema.pick({
    customer_id: true,
    site_id: true,
    type: true,
    container_type_id: true,
  }).shape,
  photos: proofSchema,
});
type Gaps = z.output<typeof gapsSchema>;

const doubtWords = {
  completed: 'This order has been completed since.',
  work_changed: 'This order now asks for other work.',
  driver_changed: 'This order is no longer with that driver.',
};

interface Props extends OrderDialogProps<OrderDetail> {
  report: Report;
}

/** Applies a refused completion as the driver did it. */
export function AcceptDialog({ report, ...props }: Props): ReactElement {
  const { onClose } = props;
  const { order, explainConflict } = useSeenOrder(props, () => true);
  const { showInstant } = useCompanyTime();
  const { customer_id, site_id, type, container_type_id, placed_number, collected_number } = report;
  const reported = { site_id, type, container_type_id, placed_number, collected_number };
  const form = useCheckedForm(gapsSchema, {
    ...reported,
    customer_id: customer_id ?? order.customer_id,
    photos: [],
  });
  const [tried, setTried] = useState<boolean>();
  const record = useRecord();

  function entryOf({ customer_id, photos, ...facts }: Gaps, as_well: boolean): Entry {
    return { ...changedFields(reported, facts), photos, report_id: report.id, as_well };
  }

  const doubts = acceptanceDoubts(order, report);
  const isInDoubt = doubts.length > 0;
  const typed = gapsSchema.safeParse(useWatch({ control: form.control })).data;
  const instead = useContainerChanges(order, typed && entryOf(typed, false));
  const asWell = useContainerChanges(order, typed && isInDoubt ? entryOf(typed, true) : undefined);

  function accept(isSecondJob: boolean): Promise<void> {
    setTried(isSecondJob);
    return form.save(async (gaps) => {
      const entry = entryOf(gaps, isSecondJob);
      const places = await (isSecondJob ? asWell : instead).placesFor(entry);
      const done = await record(order, { ...entry, places }).catch(explainConflict);
      toast.done(`Accepted. Order #${done.number} is completed`);
      onClose();
    });
  }

  const button = (isSecondJob: boolean) => ({
    busy: form.formState.isSubmitting && tried === isSecondJob,
    onPress: () => accept(isSecondJob),
  });
  const summary = joinParts(
    workOf(report),
    report.site_address,
    showInstant(report.at),
    countOf(report.photo_ids.length, 'photo'),
  );
  return (
    <Dialog
      title={`Accept ${report.by_name}'s report as done?`}
      onClose={onClose}
      pinned={<FormFailure control={form.control} />}
      actions={
        <>
          <ActionButton label="Cancel" onPress={onClose} />
          {isInDoubt && <ActionButton label="As well" look="accent" {...button(true)} />}
          <ActionButton
            label={isInDoubt ? 'Instead' : 'Accept as done'}
            look="accent"
            {...button(false)}
          />
        </>
      }
    >
      <Text variant="bodyLarge">{summary}</Text>
      <GapFields control={form.control} report={report} order={props.order} />
      {isInDoubt && (
        <>
          <Banner
            tone="warning"
            title="Was it one job, or two?"
            message={doubts.map((doubt) => doubtWords[doubt]).join(' ')}
          />
          <Text variant="titleMedium">Instead</Text>
        </>
      )}
      <Text variant="bodyMedium">{consequenceFor(order, report)}</Text>
      {instead.view}
      {isInDoubt && (
        <>
          <Text variant="titleMedium">As well</Text>
          <Text variant="bodyMedium">
            {`The report becomes a new, completed order. Order #${order.number} stays as it is.`}
          </Text>
          {asWell.view}
        </>
      )}
    </Dialog>
  );
}

function consequenceFor(order: Order, report: Report): string {
  const outcome = `Order #${order.number} is completed as ${report.by_name} reported it.`;
  if (order.status === 'completed') return `${outcome} Its present completion stops counting.`;
  const isWithAnother =
    order.status !== 'cancelled' && order.driver_id && order.driver_id !== report.by_user;
  return isWithAnother ? `${outcome} The job is withdrawn from ${order.driver_name}.` : outcome;
}

interface GapFieldsProps {
  control: Control<z.input<typeof gapsSchema>, unknown, Gaps>;
  report: Report;
  order: OrderDetail;
}

/** An old report may lack its site or types, and one refused as incomplete a number or its photo. */
function GapFields({ control, report, order }: GapFieldsProps): ReactElement {
  const type = useWatch({ control, name: 'type' });
  const lacks = type ? completionErrors(type, { ...report, photos: report.photo_ids }) : {};
  return (
    <>
      {!report.site_id && (
        <PlaceFields control={control} customerField="customer_id" siteField="site_id" />
      )}
      {!report.type && (
        <FormChips control={control} name="type" label="Order type" labels={orderTypeLabels} />
      )}
      {!report.container_type_id && (
        <ContainerTypeField control={control} name="container_type_id" />
      )}
      {!!(lacks.placed_number ?? lacks.collected_number) && (
        <NumberFields control={control} type={type} />
      )}
      {report.photo_ids.length === 0 && (
        <ProofField control={control} name="photos" order={order} />
      )}
    </>
  );
}
