import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from './buttons';
import { radius, space, useAppTheme } from './theme';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Stays above the part that scrolls. */
  pinned?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

/**
 * Open for as long as it is rendered. The platform's modal, unlike Paper's, keeps the keyboard focus
 * inside, closes on Escape and leaves its children in their screen's context.
 */
export function Dialog({ title, onClose, pinned, actions, children }: DialogProps): ReactElement {
  const { colors } = useAppTheme();
  const skin = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <SafeAreaView style={styles.centre}>
          <View style={[styles.dialog, skin]}>
            <View style={styles.heading}>
              <Text variant="titleLarge" role="heading">
                {title}
              </Text>
              {pinned}
            </View>
            <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {actions ?? <ActionButton label="Close" onPress={onClose} />}
            </View>
          </View>
          <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onClose, children } = props;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <ActionButton label={cancelLabel} onPress={onClose} />
          <ActionButton
            label={confirmLabel}
            look={props.destructive ? 'danger' : 'accent'}
            busy={props.busy}
            onPress={props.onConfirm}
          />
        </>
      }
    >
      <Text variant="bodyLarge">{message}</Text>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  backdrop: { ...StyleSheet.absoluteFill, zIndex: 0 },
  dialog: {
    zIndex: 1,
    width: '92%',
    maxWidth: 520,
    maxHeight: '92%',
    borderWidth: 1,
    borderRadius: radius.card,
  },
  heading: { padding: space.l, paddingBottom: space.s, gap: space.m },
  body: { paddingHorizontal: space.l, paddingVertical: space.xs, gap: space.m },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.s,
    padding: space.l,
  },
});
