import { orderTypeLabels, type Order } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, MainButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { FormChips } from '../../../components/chips';
import { FormTime } from '../../../components/date-pickers';
import { FormFailure } from '../../../components/form';
import { Pair, TwoColumns } from '../../../components/layout';
import { FormText } from '../../../components/text-field';
import { space, useIsWide } from '../../../components/theme';
import { toast } from '../../../components/toasts';
import { ContainerTypeField } from '../company/container-type-field';
import { PlaceFields } from '../customers/place-fields';
import { OfficeScreen } from '../common/office-screen';
import { useOfficeNavigation } from '../common/routes';
import { useLeaveGuard } from '../common/use-leave-guard';
import { DateField } from './date-field';
import { EditorNotice } from './editor-notice';
import { useOrderForm, type Intent } from './use-order-form';

interface Props {
  order?: Order;
  customerId?: string;
}

export function OrderEditor(start: Props): ReactElement {
  const navigation = useOfficeNavigation();
  const { form, saved, notice, submit } = useOrderForm(start, finish);
  const { control, formState } = form;
  const guard = useLeaveGuard(formState.isDirty);
  const [intent, setIntent] = useState<Intent>();
  const wide = useIsWide();
  const isDraft = !saved || saved.status === 'draft';

  function finish({ number, status }: Order): void {
    toast.done(`Order #${number} ${isDraft && status !== 'draft' ? 'scheduled' : 'saved'}`);
    guard.release();
    navigation.goBack();
  }

  const button = (own: Intent) => ({
    style: wide ? styles.wideButton : styles.narrowButton,
    busy: formState.isSubmitting && intent === own,
    onPress() {
      setIntent(own);
      return submit(own);
    },
  });

  const footer = (
    <>
      <EditorNotice notice={notice} errors={formState.errors} />
      <FormFailure control={control} />
      <View style={styles.buttons}>
        {isDraft ? (
          <>
            <ActionButton label="Save draft" large {...button('save')} />
            <MainButton label="Schedule" {...button('schedule')} />
          </>
        ) : saved.status === 'cancelled' ? (
          <MainButton label="Reopen" {...button('schedule')} />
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.s },
  wideButton: { minWidth: 200 },
  narrowButton: { flex: 1 },
});
