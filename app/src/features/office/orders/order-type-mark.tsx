import { orderTypeLabels, type OrderType } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../components/icon';
import { useAppTheme } from '../../../components/theme';

const arrows: Record<OrderType, IconName> = {
  delivery: 'arrow-down-bold',
  exchange: 'swap-horizontal-bold',
  pickup: 'arrow-up-bold',
  empty_return: 'autorenew',
};

interface Props {
  /** A draft may have none yet. */
  type: OrderType | null;
  size?: number;
  /** The type's name is written beside it, so a screen reader skips the mark. */
  decorative?: boolean;
}

/** Tells the four order types apart by both colour and shape. */
export function OrderTypeMark({ type, size = 24, decorative = false }: Props): ReactElement {
  const { orderTypes, tones } = useAppTheme();
  const { fill, text } = type ? orderTypes[type] : tones.neutral;
  const box = { width: size, height: size, borderRadius: size / 4, backgroundColor: fill };
  return (
    <View
      role="img"
      aria-label={type ? orderTypeLabels[type] : 'No order type yet'}
      aria-hidden={decorative}
      style={[styles.mark, box]}
    >
      <Icon name={type ? arrows[type] : 'dots-horizontal'} size={size * 0.75} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
