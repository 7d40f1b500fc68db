import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SunMoonSwitch } from './appearance';
import { IconAction } from './buttons';
import { pageWidth, space, useAppTheme } from './theme';

/** What a list of its own needs in order to scroll like any other screen. */
export interface ScrollProps {
  contentContainerStyle: ViewStyle[];
  keyboardShouldPersistTaps: 'handled';
  refreshControl?: ReactElement<RefreshControlProps>;
}

export interface ScreenProps {
  title: string;
  /** At the right of the heading. */
  actions?: ReactNode;
  /** Pinned under the heading, edge to edge. */
  banner?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Pull to refresh on a phone; a button on the web, where pulling does nothing. */
  onRefresh?: () => PromiseLike<unknown>;
  width?: keyof typeof pageWidth;
  /** Content to scroll, or a function that renders its own list with these props. */
  children: ReactNode | ((scroll: ScrollProps) => ReactNode);
}

/** Stands in the heading of screens outside the tabs, in place of what the tab bar tells. */
export const TabNews = createContext<ReactNode>(null);

/** The frame of every screen behind the sign-in. Outside the tabs it has a back button. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, actions, banner, footer, onRefresh, width = 'form', children } = props;
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabNews = useContext(TabNews);
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    const finish = (): void => setRefreshing(false);
    setRefreshing(true);
    onRefresh?.().then(finish, finish);
  }

  const isWeb = Platform.OS === 'web';
  const column = { ...styles.column, maxWidth: pageWidth[width] };
  const scroll: ScrollProps = {
    contentContainerStyle: [column, styles.content],
    keyboardShouldPersistTaps: 'handled',
    refreshControl:
      onRefresh && !isWeb ? (
        <RefreshControl refreshing={refreshing} onRefresh={refresh} />
      ) : undefined,
  };

  return (
    <SafeAreaView
      edges={isTab ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[column, styles.heading, isTab && styles.tabHeading]}>
          {!isTab && (
            <IconAction icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
          )}
          <Text variant="titleLarge" role="heading" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          {onRefresh && isWeb && (
            <IconAction icon="refresh" label="Refresh" disabled={refreshing} onPress={refresh} />
          )}
          {actions}
          {isTab ? <SunMoonSwitch /> : tabNews}
        </View>
        {banner}
        {typeof children === 'function' ? (
          children(scroll)
        ) : (
          <ScrollView {...scroll}>
            <View style={styles.stack}>{children}</View>
          </ScrollView>
        )}
        {!!footer && (
          <View
            style={[
              styles.footer,
              { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
          >
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.m,
  },
  tabHeading: { paddingLeft: space.l },
  content: { padding: space.l, paddingTop: space.s },
  stack: { gap: space.m },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
});
