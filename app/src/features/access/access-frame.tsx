import type { ReactElement, ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '../../../assets/logo.png';
import { SunMoonSwitch } from '../../components/appearance';
import { Card } from '../../components/card';
import { space, useAppTheme } from '../../components/theme';

interface Props {
  title: string;
  children: ReactNode;
}

/** The centred card of every screen that comes before a sign-in. */
export function AccessFrame({ title, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
          <View style={styles.column}>
            <View style={styles.brand}>
              <Image source={logo} style={styles.logo} aria-hidden />
              <Text variant="titleMedium" style={styles.fill}>
                Container Service Dispatch
              </Text>
              <SunMoonSwitch />
            </View>
            <Card>
              <View style={styles.content}>
                <Text variant="headlineSmall" role="heading">
                  {title}
                </Text>
                {children}
              </View>
            </Card>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  column: { width: '100%', maxWidth: 440, gap: space.l },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  logo: { width: 44, height: 44 },
  content: { gap: space.m, padding: space.xs },
});
