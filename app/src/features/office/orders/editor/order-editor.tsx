import { orderTypeLabels, type Order } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, MainButton } from '../../../../components/buttons';
import { Card, QuietText } from '../../../../components/card';
import { FormChips } from '../../../../components/chips';
import { FormTime } from '../../../../components/date-pickers';
import { ConfirmDialog } from '../../../../components/dialog';
import { Pair, TwoColumns } from '../../../../components/layout';
import { OrderStatusPill } from '../../../../components/pill';
import { FormText } from '../../../../components/text-field';
import { space, useIsWide } from '../../../../components/theme';
import { toast } from '../../../../components/toasts';
import { OfficeScreen } from '../../common/office-screen';
import { useOfficeNavigation } from '../../common/routes';
import { useLeaveGuard } from '../../common/use-leave-guard';
import { ContainerTypeField } from '../../company/container-type-field';
import { DateField } from '../../common/date-field';
import { ClashNote } from './clash-note';
import { EditorNotice } from './editor-notice';
import { Advice, PlaceCards } from './place-cards';
import { useOrderForm, type EditorStart, type Intent } from './use-order-form';

interface Props extends EditorStart {
  /** The order as it is by now, for its status and driver. The form stays as it was opened. */
  latest?: Order;
}

export function OrderEditor({ latest, ...start }: Props): ReactElement {
  const navigation = useOfficeNavigation();
  const editor = useOrderForm(start, finish);
  const { form, saved, question, clashes } = editor;
  const { control, formState } = form;
  const guard = useLeaveGuard(formState.isDirty || Object.keys(clashes).length > 0);
  const [intent, setIntent] = useState<Intent>();
  const wide = useIsWide();
  const isDraft = !saved || saved.status === 'draft';
  const isCancelled = saved?.status === 'cancelled';

  function finish({ number, status }: Order): void {
    const outcome = isDraft && status !== 'draft' ? 'scheduled' : 'saved';
    toast.done(`Order #${number} ${isCancelled ? 'reopened' : outcome}`);
    guard.release();
    navigation.goBack();
  }

  const button = (own: Intent) => ({
    style: wide ? styles.wideButton : styles.narrowButton,
    busy: formState.isSubmitting && intent === own,
    onPress() {
      setIntent(own);
      return editor.submit(own);
    },
  });

  const footer = (
    <>
      <EditorNotice editor={editor} />
      <View style={styles.buttons}>
        {isDraft ? (
          <>
            <ActionButton label="Save draft" large {...button('save')} />
            <MainButton label="Schedule" {...button('schedule')} />
          </>
        ) : isCancelled ? (
          <MainButton label="Reopen" {...button('schedule')} />
        ) : (
          <MainButton label="Save" {...button('save')} />
        )}
      </View>
    </>
  );

  const standing = latest ?? saved;
  return (
    <OfficeScreen title={saved ? `Edit order #${saved.number}` : 'New order'} footer={footer}>
      {standing && (
        <View style={styles.standing} testID="editor-status">
          <OrderStatusPill status={standing.status} />
          {!!standing.driver_name && <QuietText>{`Driver: ${standing.driver_name}`}</QuietText>}
        </View>
      )}
      <TwoColumns
        left={<PlaceCards editor={editor} />}
        right={
          <>
            <Card title="What and when">
              <FormChips
                control={control}
                name="type"
                label="Order type"
                labels={orderTypeLabels}
              />
              <ClashNote editor={editor} part="type" />
              <ContainerTypeField control={control} name="container_type_id" />
              <ClashNote editor={editor} part="container_type_id" />
              <DateField control={control} name="date" />
              <ClashNote editor={editor} part="date" />
              <Advice editor={editor} />
              <Pair
                left={<FormTime control={control} name="window_start" label="From" />}
                right={<FormTime control={control} name="window_end" label="Until" />}
              />
              <ClashNote editor={editor} part="window" />
            </Card>
            <Card title="Details">
              <FormText control={control} name="material" label="Material" />
              <ClashNote editor={editor} part="material" />
              <FormText control={control} name="notes" label="Notes for the driver" multiline />
              <ClashNote editor={editor} part="notes" />
              <FormText control={control} name="price_note" label="Price note (office only)" />
              <ClashNote editor={editor} part="price_note" />
            </Card>
          </>
        }
      />
      {question && <ConfirmDialog {...question} cancelLabel="Keep editing" />}
      {guard.question}
    </OfficeScreen>
  );
}

const styles = StyleSheet.create({
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.s },
  wideButton: { minWidth: 200 },
  narrowButton: { flex: 1 },
});
