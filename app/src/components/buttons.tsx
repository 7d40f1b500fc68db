import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, IconButton, Text } from 'react-native-paper';
import { Icon, type IconName } from './icon';
import { guardLastTap } from './tap-guard';
import { radius, space, touch, useAppTheme } from './theme';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  /** Shows a spinner and ignores further taps. */
  busy?: boolean;
  /** Where the label alone does not say which record is meant. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

interface ActionButtonProps extends ButtonProps {
  look?: 'outlined' | 'accent' | 'danger' | 'plain';
  large?: boolean;
}

/**
 * Paper's own button cuts its label to one line, which large system text would clip, and in a
 * browser its ripple competes with the work that the tap began.
 */
export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, icon, busy = false, look = 'outlined', large = false, style } = props;
  const { colors, tones } = useAppTheme();
  const { fill, text } = {
    accent: tones.accent,
    danger: tones.danger,
    outlined: { fill: colors.surface, text: colors.onSurface },
    plain: { fill: 'transparent', text: colors.primary },
  }[look];
  const borderColor = look === 'outlined' ? colors.outline : fill;
  const wasPressed = useRef(false);
  // What takes a pressed button's place, however late, was not what a second tap was aimed at.
  useLayoutEffect(
    () => () => {
      if (wasPressed.current) guardLastTap();
      wasPressed.current = false;
    },
    [label],
  );

  function press(): void {
    wasPressed.current = true;
    if (!busy) onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={props['aria-label']}
      aria-busy={busy}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill, borderColor },
        large && styles.large,
        pressed && styles.pressed,
        style,
      ]}
    >
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator size={18} color={text} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={large ? 24 : 20} color={text} />
        )}
        <Text
          variant={large ? 'titleMedium' : 'labelLarge'}
          style={[styles.label, { color: text }]}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** The one thing that a screen is for. */
export function MainButton(props: ButtonProps): ReactElement {
  return <ActionButton {...props} look="accent" large />;
}

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, disabled }: IconActionProps): ReactElement {
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={styles.icon}
    />
  );
}

/** Buttons side by side, wrapping when they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: touch.least,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  pressed: { opacity: 0.6 },
  large: { minHeight: touch.main },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.s },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
  icon: { margin: 0, width: touch.least, height: touch.least, borderRadius: touch.least / 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
