import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { z } from 'zod';
import { ActionButton } from '../src/components/buttons';
import { Dialog } from '../src/components/dialog';
import { useCheckedForm } from '../src/components/form';
import { FormDialog } from '../src/components/form-dialog';
import { PhotoViewer } from '../src/components/photo-viewer';
import { FormText } from '../src/components/text-field';
import { lightTheme } from '../src/components/theme';

const show = (content) => render(<PaperProvider theme={lightTheme}>{content}</PaperProvider>);
const modals = () => screen.UNSAFE_queryAllByType(Modal);
const tap = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

function NoteDialog({ onClose }) {
  const form = useCheckedForm(z.object({ note: z.string() }), { note: '' });
  return (
    <FormDialog title="Note" form={form} onSave={async () => undefined} onClose={onClose}>
      {(field) => <FormText {...field} name="note" label="Text" />}
    </FormDialog>
  );
}

function Steps({ first }) {
  const [step, setStep] = useState(first);
  if (step === 'closed') return <Text>Closed</Text>;
  if (step === 'note') return <NoteDialog onClose={() => setStep('closed')} />;
  return (
    <Dialog title="Choose" onClose={() => setStep('closed')}>
      <ActionButton label="New note" onPress={() => setStep('note')} />
    </Dialog>
  );
}

test('a question over a form shares its Modal, and Back answers the one in front', async () => {
  show(<Steps first="note" />);
  fireEvent.changeText(await screen.findByLabelText('Text'), 'Gate code');
  fireEvent(modals()[0], 'requestClose');
  await screen.findByText('Discard your changes?');
  expect(modals()).toHaveLength(1);
  expect(screen.queryByLabelText('Text')).toBeNull();

  fireEvent(modals()[0], 'requestClose');
  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Gate code');
  await tap('Cancel');
  await tap('Discard');
  await screen.findByText('Closed');
  expect(modals()).toHaveLength(0);
});

test("a dialog that takes another's place waits on iOS until that one has gone", async () => {
  show(<Steps first="choose" />);
  await tap('New note');
  expect(modals()).toHaveLength(process.env.EXPO_OS === 'ios' ? 0 : 1);
  await screen.findByLabelText('Text');
  expect(modals()).toHaveLength(1);
});

test('the viewer keeps clear of the status bar, and follows a removal', async () => {
  function Photos() {
    const [uris, setUris] = useState(['a', 'b']);
    const [open, setOpen] = useState(true);
    if (!open) return <Text>Closed</Text>;
    return (
      <PhotoViewer
        uris={uris}
        start={1}
        caption={(index) => `Caption ${uris[index]}`}
        action={(index) => (
          <ActionButton label="Remove" onPress={() => setUris(uris.toSpliced(index, 1))} />
        )}
        onClose={() => setOpen(false)}
      />
    );
  }
  show(
    <SafeAreaInsetsContext value={{ top: 59, right: 0, bottom: 34, left: 0 }}>
      <Photos />
    </SafeAreaInsetsContext>,
  );
  await screen.findByText('Caption b');
  expect(JSON.stringify(screen.toJSON())).toContain('"paddingTop":59');
  await tap('Remove');
  await screen.findByText('Caption a');
  await tap('Remove');
  await screen.findByText('Closed');
  await waitFor(() => expect(modals()).toHaveLength(0));
});
