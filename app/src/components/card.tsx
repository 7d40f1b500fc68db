import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { radius, space, useAppTheme } from './theme';

interface CardProps {
  title?: string;
  subtitle?: string | null;
  /** Stands at the top right: a status pill or a small action. */
  corner?: ReactNode;
  /** Buttons at the foot, outside the part that `onPress` covers. */
  actions?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card(props: CardProps): ReactElement {
  const { title, subtitle, corner, actions, onPress, children, style, testID } = props;
  const { colors } = useAppTheme();
  const body = (
    <View style={styles.body}>
      {title !== undefined && (
        <View style={styles.heading}>
          <View style={styles.titles}>
            <Text variant="titleMedium" role={onPress ? undefined : 'heading'}>
              {title}
            </Text>
            {!!subtitle && <QuietText>{subtitle}</QuietText>}
          </View>
          {corner}
        </View>
      )}
      {children}
    </View>
  );
  const skin = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={[styles.card, skin, style]} testID={testID}>
      {onPress ? (
        <TouchableRipple role="button" onPress={onPress}>
          {body}
        </TouchableRipple>
      ) : (
        body
      )}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const LONGEST_IN_LINE = 60;

/** A label and its value. Without a value there is no row. */
export function Fact({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement | null {
  if (children === null || children === undefined || children === '') return null;
  // A paragraph reads badly in a narrow, right-aligned column.
  const isLong = typeof children === 'string' && children.length > LONGEST_IN_LINE;
  return (
    <View style={!isLong && styles.fact}>
      <QuietText>{label}</QuietText>
      <Text variant="bodyMedium" style={[styles.value, !isLong && styles.valueInLine]}>
        {children}
      </Text>
    </View>
  );
}

export function QuietText({
  children,
  lines,
}: {
  children: ReactNode;
  lines?: number;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" numberOfLines={lines} style={{ color: colors.onSurfaceVariant }}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  body: { padding: space.l, gap: space.s },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  titles: { flex: 1 },
  actions: { padding: space.l, paddingTop: 0, gap: space.s },
  fact: { flexDirection: 'row', columnGap: space.l },
  value: { fontWeight: '600' },
  valueInLine: { flex: 1, minWidth: 0, textAlign: 'right' },
});
