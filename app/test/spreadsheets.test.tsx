import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PASSWORD } from '../../server/test/support/company';
import { App } from '../src/App';
import { account } from '../src/services/account';
import { tap, world } from './support/phone';
import { server } from './support/server';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function pick({ uri, name, size }: File): Promise<void> {
  const assets = [{ uri, name, size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await tap('Import');
  await tap('Choose file');
}

test('the office imports a picked file, and shares a workbook that reads back unchanged', async () => {
  const credentials = { email: world.company.admin.user.email, password: PASSWORD };
  await act(async () => account.signIn(await server.url(), '/auth/login', credentials));
  render(<App />);
  await tap(/Customers/, 'tab');

  const list = new File(Paths.cache, 'list.csv');
  list.create();
  list.write('Name;Street\nBäcker Dummy;4 Mill Lane');
  await pick(list);
  await screen.findByText(/Customers: 1 new/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Import' }).at(-1));
  await screen.findByText('Import finished');
  await tap('Close');
  await screen.findByText('Bäcker Dummy');

  await tap('Export');
  await tap('Excel (xlsx)');
  await waitFor(() => expect(screen.queryByText('Export customers')).toBeNull());
  const [[uri, options]] = jest.mocked(shareAsync).mock.calls;
  expect(uri).toMatch(/\/customers\.xlsx$/);
  expect(options.mimeType).toContain('spreadsheetml');

  await pick(new File(uri));
  await screen.findByText(/Customers: 0 new, 0 changed, 1 unchanged/);
});
