import type { AccountRecord, Ending, SignIn } from '@dispatch/sync';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A mirror of the stored account, without its tokens. */
export interface AccountView {
  serverUrl: string;
  signedIn: Pick<SignIn, 'user' | 'company'> | null;
  /** Changes at each sign-in, and not at a sign-out. */
  lastSignInId: string | null;
  ending: Ending | null;
}

const initialState: AccountView = {
  serverUrl: '',
  signedIn: null,
  lastSignInId: null,
  ending: null,
};

type Mirrored = Omit<AccountView, 'lastSignInId'> & { signInId?: string };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: {
      prepare: ({ server_url, sign_in, ending }: AccountRecord) => ({
        payload: {
          serverUrl: server_url,
          signedIn: sign_in && { user: sign_in.user, company: sign_in.company },
          signInId: sign_in?.id,
          ending,
        },
      }),
      reducer: (state, { payload: { signInId, ...view } }: PayloadAction<Mirrored>) => ({
        ...view,
        lastSignInId: signInId ?? state.lastSignInId,
      }),
    },
  },
});

export const { accountChanged } = accountSlice.actions;
