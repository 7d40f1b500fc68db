import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from './buttons';
import { Layer } from './layer';
import { pageWidth, radius, space, useAppTheme, useSafePadding } from './theme';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Stays above the part that scrolls. */
  pinned?: ReactNode;
  actions?: ReactNode;
  wide?: boolean;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, onClose, pinned, actions, wide, children } = props;
  const safePadding = useSafePadding();
  const { colors } = useAppTheme();
  const skin = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <View style={[styles.centre, safePadding]}>
          <View style={[styles.dialog, skin, wide && styles.wide]}>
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
        </View>
      </KeyboardAvoidingView>
    </Layer>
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
  wide: { maxWidth: pageWidth.form },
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
