import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { accountChanged, accountSlice } from '../features/account/account-slice';
import { revisionSlice } from '../features/office/common/revision-slice';
import { workdaySlice } from '../features/driver/workday/workday-slice';
import { account } from '../services/account';
import { api } from '../services/api';

export const store = configureStore({
  reducer: combineSlices(api, accountSlice, revisionSlice, workdaySlice),
  middleware: (defaults) => defaults().concat(api.middleware),
});

// Nothing that one user loaded is left for the next.
account.connection.onChange(() => store.dispatch(api.util.resetApiState()));
account.record.onChange((record) => store.dispatch(accountChanged(record)));
// The background task may have loaded the account before any screen needed the store.
store.dispatch(accountChanged(account.record.value));
