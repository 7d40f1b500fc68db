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
      {state.routes.map(({ key, name, params }, index) => {
        const focused = index === state.index;
        const color = focused ? tones.accent.text : colors.onSurface;
        const options = descriptors[key]?.options;
        return (
          <TouchableRipple
            key={key}
            role="tab"
            aria-selected={focused}
            aria-label={options?.tabBarAccessibilityLabel}
            borderless
            onPress={() => navigation.navigate(name, params)}
            style={[styles.tab, focused && { backgroundColor: tones.accent.fill }]}
          >
            <>
              {options?.tabBarIcon?.({ focused, color, size: 24 })}
              <Text
                variant="labelMedium"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={[styles.label, { color }]}
              >
                {name}
              </Text>
              {options?.tabBarBadge !== undefined && <Count count={options.tabBarBadge} />}
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

function Count({ count }: { count: number | string }): ReactElement {
  const { fill, text } = useAppTheme().tones.warning;
  return (
    <View style={[styles.count, { backgroundColor: text }]}>
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { color: fill }]}
      >
        {count}
      </Text>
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
  count: {
    position: 'absolute',
    top: 2,
    left: '50%',
    minWidth: 20,
    marginLeft: space.s,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: 10,
  },
  label: { fontWeight: '600', letterSpacing: 0 },
});
