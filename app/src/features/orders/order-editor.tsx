import { messages, orderStatusLabels, orderTypeLabels, type Order } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/banner';
import { ActionButton, MainButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { FormChips } from '../../components/choices';
import { FormTime } from '../../components/date-pickers';
import { FormFailure } from '../../components/form';
import { Pair, TwoColumns } from '../../components/layout';
import { FormText } from '../../components/text-field';
import { space, useIsWide } from '../../components/theme';
import { toast } from '../../components/toasts';
import { changedFields } from '../../utils/changed-fields';
import { ContainerTypeField } from '../company/container-type-field';
import { PlaceFields } from '../customers/place-fields';
import { OfficeScreen } from '../office/office-screen';
import { useOfficeNavigation } from '../office/routes';
import { useLeaveGuard } from '../office/use-leave-guard';
import { DateField } from './date-field';
import { orderFacts } from './order-words';
import { useOrderForm, type Notice } from './use-order-form';

interface Props {
  order?: Order;
  customerId?: string;
}

export function OrderEditor(start: Props): ReactElement {
  const navigation = useOfficeNavigation();
  const { form, saved, notice, submit } = useOrderForm(start, finish);
  const { control, formState } = form;
  const guard = useLeaveGuard(formState.isDirty);
  const [intent, setIntent] = useState<Parameters<typeof submit>[0]>();
  const wide = useIsWide();
  const isDraft = !saved || saved.status === 'draft';

  function finish({ number, status }: Order): void {
    toast.done(`Order #${number} ${isDraft && status !== 'draft' ? 'scheduled' : 'saved'}`);
    guard.release();
    navigation.goBack();
  }

  const button = (own: NonNullable<typeof intent>) => ({
    style: wide ? styles.wideButton : styles.narrowButton,
    busy: formState.isSubmitting && intent === own,
    onPress() {
      setIntent(own);
      return submit(own);
    },
  });

  // On a phone the fields at fault may be out of view.
  const { root, ...fieldErrors } = formState.errors;
  const [complaint] = Object.values(fieldErrors);

  const footer = (
    <>
      {notice && <NoticeBanner notice={notice} />}
      {complaint && !notice && <Banner tone="danger" message="Check the marked fields." />}
      <FormFailure control={control} />
      <View style={styles.buttons}>
        {isDraft ? (
          <>
            <ActionButton label="Save draft" large {...button('save')} />
            <MainButton label="Schedule" {...button('schedule')} />
          </>
        ) : (
          <MainButton label="Save" {...button('save')} />
        )}
      </View>
    </>
  );

  return (
    <OfficeScreen title={saved ? `Edit order #${saved.number}` : 'New order'} footer={footer}>
      <TwoColumns
        left={
          <>
            <Card title="Where">
              <PlaceFields control={control} customerField="customer_id" siteField="site_id" />
            </Card>
            <Card title="What">
              <FormChips
                control={control}
                name="type"
                label="Order type"
                labels={orderTypeLabels}
              />
              <ContainerTypeField control={control} name="container_type_id" />
              <FormText control={control} name="material" label="Material" />
            </Card>
          </>
        }
        right={
          <>
            <Card title="When">
              <DateField control={control} name="date" />
              <Pair
                left={<FormTime control={control} name="window_start" label="From" />}
                right={<FormTime control={control} name="window_end" label="Until" />}
              />
            </Card>
            <Card title="Notes">
              <FormText control={control} name="notes" label="Notes for the driver" multiline />
              <FormText control={control} name="price_note" label="Price note (office only)" />
            </Card>
          </>
        }
      />
      {guard.question}
    </OfficeScreen>
  );
}

const factsOf = (order: Order): ReturnType<typeof orderFacts> => ({
  Status: orderStatusLabels[order.status],
  ...orderFacts(order),
});

const shortened = (text: string): string => (text.length > 80 ? `${text.slice(0, 80)}…` : text);

function NoticeBanner({ notice }: { notice: Notice }): ReactElement {
  switch (notice.kind) {
    case 'kept as draft':
      return (
        <Banner
          tone="warning"
          message={`Not scheduled: check the marked fields. Order #${notice.order.number} is kept as a draft.`}
        />
      );
    case 'perhaps created':
      return (
        <Banner
          tone="warning"
          message="The order may have arrived all the same. If it shows twice in Orders, cancel one."
        />
      );
    case 'stale': {
      const news = Object.entries(changedFields(factsOf(notice.before), factsOf(notice.order)));
      const lines = news.map(([label, value]) => `${label} is now: ${shortened(value ?? 'none')}`);
      const advice = 'The form has their changes and yours. Check it and save again.';
      return (
        <Banner
          tone="warning"
          title={messages.staleOrder}
          message={[...lines, advice].join('\n')}
        />
      );
    }
  }
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.s },
  wideButton: { minWidth: 200 },
  narrowButton: { flex: 1 },
});
