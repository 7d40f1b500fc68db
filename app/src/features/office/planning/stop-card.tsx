import { orderTypeLabels, type Order } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { ButtonRow } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { Pill } from '../../../components/pill';
import { radius, space, useAppTheme } from '../../../components/theme';
import { formatDay, formatWindow, joinParts } from '../../../utils/format';
import { OrderPills } from '../orders/order-row';
import { orderTitle } from '../orders/order-words';

interface Props {
  order: Order;
  /** The day on show. An overdue order says its own. */
  day: string;
  onPress: () => void;
  /** The stop's number and its buttons. */
  children?: ReactNode;
}

export function StopCard({ order, day, onPress, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { type, date } = order;
  const when = joinParts(date !== day && date && formatDay(date), formatWindow(order));
  return (
    <View
      testID="stop"
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <TouchableRipple role="button" onPress={onPress} style={styles.body}>
        <>
          <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
            {orderTitle(order)}
          </Text>
          <QuietText lines={2}>{order.site_address}</QuietText>
          <Text variant="bodyMedium">
            {joinParts(type && orderTypeLabels[type], order.container_type_name)}
          </Text>
          <ButtonRow>
            {when !== '' && <Pill label={when} tone="neutral" icon="clock-outline" />}
            <OrderPills order={order} />
          </ButtonRow>
        </>
      </TouchableRipple>
      {!!children && <View style={styles.side}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.control, overflow: 'hidden' },
  body: { flex: 1, gap: space.xs, padding: space.m },
  title: { fontWeight: '700', fontSize: 15 },
  side: { alignItems: 'center', justifyContent: 'center' },
});
