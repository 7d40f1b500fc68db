import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SearchField } from '../src/components/search-field';
import { TextField } from '../src/components/text-field';
import { lightTheme } from '../src/components/theme';

const fontScale = 3;
const search = { typed: '', setTyped: jest.fn(), q: undefined };

test.each([
  ['text', <TextField key="text" label="Entry" />],
  ['number', <TextField key="number" label="Entry" style={{ fontSize: 28, minHeight: 60 }} />],
  ['search', <SearchField key="search" search={search} placeholder="Entry" />],
])('nothing around a %s field is lower than its enlarged text', async (_kind, field) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<PaperProvider theme={lightTheme}>{field}</PaperProvider>);
  const input = await screen.findByLabelText(/Entry/);
  const line = StyleSheet.flatten(input.props.style).fontSize * fontScale * 1.3;

  for (let view = input; view; view = view.parent) {
    expect(StyleSheet.flatten(view.props.style)?.height ?? Infinity).toBeGreaterThan(line);
  }
});
