import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/buttons';
import { space } from '../../../components/theme';
import { toastIfFails } from '../../../components/toasts';

interface WorkChoiceProps {
  onFirstOrdered: () => Promise<unknown>;
  onNowOrdered: () => Promise<unknown>;
}

/** Neither answer can be taken back, so they stand far enough apart for a glove. */
export function WorkChoice({ onFirstOrdered, onNowOrdered }: WorkChoiceProps): ReactElement {
  return (
    <View style={styles.answers}>
      <ActionButton
        label="I did it as first ordered"
        large
        onPress={() => toastIfFails(onFirstOrdered())}
      />
      <ActionButton
        label="Do it as now ordered"
        large
        onPress={() => toastIfFails(onNowOrdered())}
      />
    </View>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.m, marginVertical: space.xs } });
