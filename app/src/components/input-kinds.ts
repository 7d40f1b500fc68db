import type { TextInputProps } from 'react-native';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill that each kind of text needs. */
export const inputKinds = {
  verbatim,
  url: { ...verbatim, inputMode: 'url' },
  email: { ...verbatim, inputMode: 'email' },
  ownEmail: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal' },
  containerNumber: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;
