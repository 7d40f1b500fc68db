import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconAction } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { space, useAppTheme } from '../../../components/theme';
import { WriteDialog } from '../../../components/write-dialog';
import { useDialogs } from './use-dialogs';

interface Props {
  name: string;
  detail: string | null;
  editor: (close: () => void) => ReactNode;
  remove: () => Promise<unknown>;
}

/** A small record inside a card, with its edit and delete buttons. */
export function EditableLine({ name, detail, editor, remove }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { open, dialog } = useDialogs((close) => ({
    edit: editor(close),
    delete: (
      <WriteDialog
        title={`Delete ${name}?`}
        message="This works only if no order or container refers to it, and can't be undone."
        confirmLabel="Delete"
        destructive
        write={remove}
        doneMessage="Deleted"
        onClose={close}
      />
    ),
  }));
  return (
    <View style={[styles.line, { borderColor: colors.outlineVariant }]}>
      <View style={styles.words}>
        <Text variant="bodyLarge">{name}</Text>
        {!!detail && <QuietText>{detail}</QuietText>}
      </View>
      <IconAction icon="pencil-outline" label={`Edit ${name}`} onPress={() => open('edit')} />
      <IconAction icon="delete-outline" label={`Delete ${name}`} onPress={() => open('delete')} />
      {dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingTop: space.s, borderTopWidth: 1 },
  words: { flex: 1 },
});
