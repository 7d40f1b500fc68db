import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { AccountView } from './account-slice';

export function useAccount(): AccountView {
  return useSelector((state: { account: AccountView }) => state.account);
}

/** Given by the root navigator, so that a screen never sees its user vanish while it closes. */
export const SignedInContext = createContext<AccountView['signedIn']>(null);

/** The user and the company, for the screens behind the sign-in. */
export function useSignedIn(): NonNullable<AccountView['signedIn']> {
  const signedIn = useContext(SignedInContext);
  if (!signedIn) throw new Error('This screen needs a signed-in user');
  return signedIn;
}
