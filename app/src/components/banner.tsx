import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { Icon, type IconName } from './icon';
import { radius, space, useAppTheme, type Tone } from './theme';

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  /** Buttons or details under the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A message that stays. */
export function Banner({ tone, message, title, icon, children, style }: BannerProps): ReactElement {
  const { fill, text } = useAppTheme().tones[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: fill }, style]}>
      <Icon name={icon ?? toneIcons[tone]} color={text} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="labelLarge" style={{ color: text }}>
            {title}
          </Text>
        )}
        <Text variant="bodyMedium" style={{ color: text }}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: radius.control },
  words: { flex: 1, gap: space.xs },
});
