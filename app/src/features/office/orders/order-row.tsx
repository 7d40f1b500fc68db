import { orderTypeLabels, type Order } from '@dispatch/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ButtonRow } from '../../../components/buttons';
import { Card, QuietText } from '../../../components/card';
import { OrderStatusPill } from '../../../components/pill';
import { space, useAppTheme, useFitsTable } from '../../../components/theme';
import { formatDay, formatWindow, joinParts } from '../../../utils/format';
import { useOfficeNavigation } from '../common/routes';
import { TroublePills, useTroubles } from './order-flags';
import { OrderTypeMark } from './order-type-mark';
import { containersOf, orderTitle, workOf } from './order-words';

interface Props {
  order: Order;
}

/** Two lines of a table on a tablet, and a card on a phone. */
export const OrderRow = memo(function OrderRow({ order }: Props): ReactElement {
  const navigation = useOfficeNavigation();
  const Layout = useFitsTable() ? InColumns : Stacked;
  return (
    <Card onPress={() => navigation.push('Order', { id: order.id })}>
      <Layout order={order} />
    </Card>
  );
});

function InColumns({ order }: Props): ReactElement {
  const { tones } = useAppTheme();
  const [trouble, ...further] = useTroubles(order);
  return (
    <View style={[styles.line, styles.tableRow]}>
      <OrderTypeMark type={order.type} size={36} decorative />
      <View style={styles.titles}>
        <Text variant="titleMedium" numberOfLines={1}>
          {orderTitle(order)}
        </Text>
        {!!order.site_address && <QuietText lines={1}>{order.site_address}</QuietText>}
      </View>
      <Column text={order.type && orderTypeLabels[order.type]} detail={order.container_type_name} />
      <Column text={order.date && formatDay(order.date)} detail={formatWindow(order)} />
      <Column text={order.driver_name} detail={containersOf(order)} />
      <View style={styles.status}>
        <OrderStatusPill status={order.status} />
        {trouble !== undefined && (
          <Text variant="labelLarge" numberOfLines={1} style={{ color: tones.warning.text }}>
            {further.length > 0 ? `${trouble} +${further.length}` : trouble}
          </Text>
        )}
      </View>
    </View>
  );
}

function Column({ text, detail }: Record<'text' | 'detail', string | null>): ReactElement {
  return (
    <View style={styles.column}>
      {!!text && (
        <Text variant="bodyMedium" numberOfLines={1}>
          {text}
        </Text>
      )}
      {!!detail && <QuietText lines={1}>{detail}</QuietText>}
    </View>
  );
}

function Stacked({ order }: Props): ReactElement {
  const when = joinParts(order.date && formatDay(order.date), formatWindow(order));
  const lines = [
    order.site_address,
    joinParts(workOf(order), containersOf(order)),
    joinParts(when, order.driver_name),
  ];
  return (
    <>
      <View style={styles.line}>
        <OrderTypeMark type={order.type} size={28} decorative />
        <Text variant="titleMedium" numberOfLines={2} style={styles.titles}>
          {orderTitle(order)}
        </Text>
      </View>
      {lines.some(Boolean) && <QuietText>{lines.filter(Boolean).join('\n')}</QuietText>}
      <ButtonRow>
        <OrderStatusPill status={order.status} />
        <TroublePills order={order} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  tableRow: { minHeight: 44, marginVertical: -space.s },
  titles: { flex: 6 },
  column: { flex: 3 },
  status: { width: 176 },
});
