import { isOverdue, orderStatusLabels, orderTypeLabels, type Order } from '@dispatch/domain';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon } from '../../../components/icon';
import { space, touch, useAppTheme, type Tone } from '../../../components/theme';
import { formatWindow, joinParts } from '../../../utils/format';
import { OrderTypeMark } from '../orders/order-type-mark';
import { orderTitle } from '../orders/order-words';

interface Props {
  order: Order;
  today: string;
  tooLate: boolean;
  /** Left out unless orders are being selected and this one can be. */
  selected?: boolean;
  onPress: (order: Order) => void;
}

/** The one thing that a dispatcher most needs to know of a stop. */
function stateOf({ order, today, tooLate }: Props): { word: string; tone: Tone } | null {
  if (order.failed_attempt) return { word: "Couldn't do", tone: 'danger' };
  const isDone = order.status === 'completed';
  if (order.needs_attention) return { word: isDone ? 'Done, check' : 'Check', tone: 'warning' };
  if (isDone) return { word: 'Done', tone: 'success' };
  if (order.status === 'in_progress') return { word: 'Started', tone: 'info' };
  if (isOverdue(order, today)) return { word: 'Overdue', tone: 'danger' };
  return tooLate ? { word: 'Too late', tone: 'warning' } : null;
}

/** "8–12:30", since a column is narrow. */
function shortWindow(order: Order): string | undefined {
  return formatWindow(order)
    ?.replace(/0?(\d?\d):(\d\d)/g, '$1:$2')
    .replaceAll(':00', '');
}

export const StopRow = memo(function StopRow(props: Props): ReactElement {
  const { order, selected, onPress } = props;
  const { colors, tones } = useAppTheme();
  const state = stateOf(props);
  const tone = selected ? tones.accent : state && tones[state.tone];
  const color = tone?.text ?? colors.onSurface;
  const name = joinParts(
    orderTitle(order),
    order.site_address,
    order.type && orderTypeLabels[order.type],
    formatWindow(order),
    orderStatusLabels[order.status],
    state?.word,
  );
  return (
    <Pressable
      testID="stop"
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={name}
      onPress={() => onPress(order)}
      style={({ pressed }) => [
        styles.row,
        { backgroundColor: tone?.fill ?? colors.surface, borderColor: colors.outlineVariant },
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.lead}>
        {selected !== undefined ? (
          <Icon
            name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={18}
            color={color}
          />
        ) : (
          !!order.sequence && (
            <Text variant="labelMedium" style={[styles.bold, { color }]}>
              {order.sequence}
            </Text>
          )
        )}
        <OrderTypeMark type={order.type} size={18} decorative />
      </View>
      <View style={styles.words}>
        <Text variant="labelLarge" numberOfLines={1} style={[styles.title, { color }]}>
          {orderTitle(order)}
        </Text>
        <Text variant="bodySmall" numberOfLines={1} style={{ color }}>
          {joinParts(state?.word, !order.completed_at && shortWindow(order), order.site_address)}
        </Text>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    minHeight: touch.least,
    paddingHorizontal: space.xs + 2,
    borderBottomWidth: 1,
  },
  pressed: { opacity: 0.6 },
  lead: { alignItems: 'center', minWidth: 18 },
  words: { flex: 1, minWidth: 0 },
  bold: { fontWeight: '700' },
  title: { fontSize: 13, letterSpacing: 0 },
});
