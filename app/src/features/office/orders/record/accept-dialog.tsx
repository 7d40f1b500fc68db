import {
  acceptanceDoubts,
  changedFields,
  isAcceptable,
  standingTwin,
  type Order,
  type OrderDetail,
  type Report,
} from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Banner } from '../../../../components/banner';
import { ActionButton } from '../../../../components/buttons';
import { Card, Fact } from '../../../../components/card';
import { Dialog } from '../../../../components/dialog';
import { FormFailure, useCheckedForm } from '../../../../components/form';
import { TwoColumns } from '../../../../components/layout';
import { toast } from '../../../../components/toasts';
import { useCompanyTime } from '../../common/use-company-time';
import { workOf } from '../order-words';
import { useSeenOrder, type OrderDialogProps } from '../use-seen-order';
import { useContainerChanges } from './container-changes';
import { GapFields, gapsSchema, type Gaps } from './gap-fields';
import type { Entry } from './record-api';
import { useRecord } from './use-record';

const doubtWords = {
  completed: 'This order has been completed since.',
  work_changed: 'This order now asks for other work.',
  driver_changed: 'This order is no longer with that driver.',
};

interface Props extends OrderDialogProps<OrderDetail> {
  report: Report;
}

/** Applies a completion that was refused or taken back, as the driver did it. */
export function AcceptDialog({ report, ...props }: Props): ReactElement {
  const { onClose } = props;
  const { reports } = props.order;
  const { order, explainConflict, overtaken } = useSeenOrder(props, () =>
    reports.some((each) => each.id === report.id && isAcceptable(each)),
  );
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

  const typed = gapsSchema.safeParse(useWatch({ control: form.control })).data;
  const doubts = acceptanceDoubts(order, { ...report, ...typed });
  const isInDoubt = doubts.length > 0;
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

  if (overtaken) return overtaken;
  const warnings = doubts.map((doubt) => doubtWords[doubt]);
  const twin = standingTwin(reports, report);
  if (twin) {
    const advice = twin.id === order.report_id ? '' : ' If this is that job, only mark it handled.';
    warnings.push(
      `${twin.by_name}'s completion has the same numbers, and counts already.${advice}`,
    );
  }
  const button = (isSecondJob: boolean) => ({
    busy: form.formState.isSubmitting && tried === isSecondJob,
    onPress: () => accept(isSecondJob),
  });
  const onThisOrder = (
    <>
      <Text variant="bodyMedium">{consequenceFor(order, report)}</Text>
      {instead.view}
    </>
  );
  return (
    <Dialog
      wide={isInDoubt}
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
      <View>
        <Fact label="Work">{workOf(report)}</Fact>
        <Fact label="Site">{report.site_address}</Fact>
        <Fact label="Time">{showInstant(report.at)}</Fact>
        <Fact label="Placed">{placed_number}</Fact>
        <Fact label="Collected">{collected_number}</Fact>
      </View>
      <GapFields control={form.control} report={report} order={props.order} />
      {warnings.length > 0 && (
        <Banner tone="warning" title="Was it one job, or two?" message={warnings.join(' ')} />
      )}
      {isInDoubt ? (
        <TwoColumns
          left={
            <Card title="As well: two jobs">
              <Text variant="bodyMedium">
                {`The report becomes a new, completed order. Order #${order.number} stays as it is.`}
              </Text>
              {asWell.view}
            </Card>
          }
          right={<Card title="Instead: one job">{onThisOrder}</Card>}
        />
      ) : (
        onThisOrder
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
