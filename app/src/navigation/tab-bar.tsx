import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../components/icon';
import { radius, space, touch, useAppTheme } from '../components/theme';

/** The options of one tab. Its route's name is its label. */
export function tabWith(icon: IconName): BottomTabNavigationOptions {
  return {
    headerShown: false,
    tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} />,
  };
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const skin = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom + space.xs,
  };
  return (
    <View role="tablist" style={[styles.bar, skin]}>
      {state.routes.map(({ key, name }, index) => {
        const focused = index === state.index;
        const color = focused ? tones.accent.text : colors.onSurface;
        return (
          <TouchableRipple
            key={key}
            role="tab"
            aria-selected={focused}
            borderless
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, focused && { backgroundColor: tones.accent.fill }]}
          >
            <>
              {descriptors[key]?.options.tabBarIcon?.({ focused, color, size: 24 })}
              <Text
                variant="labelMedium"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={[styles.label, { color }]}
              >
                {name}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', padding: space.xs, borderTopWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: touch.main,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  label: { fontWeight: '600', letterSpacing: 0 },
});
