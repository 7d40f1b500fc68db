import { orderStatusLabels, type OrderStatus } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon, type IconName } from './icon';
import { space, useAppTheme, type Tone } from './theme';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  const { fill, text } = useAppTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={16} color={text} />}
      <Text variant="labelLarge" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const statusTones: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  scheduled: 'warning',
  assigned: 'info',
  in_progress: 'accent',
  completed: 'success',
  cancelled: 'danger',
};

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactElement {
  return <Pill label={orderStatusLabels[status]} tone={statusTones[status]} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 12,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
