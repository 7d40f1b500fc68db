import { createSlice, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../../../services/api';

// A refused write counts too: it often means that the screen was out of date.
const isSettledWrite = (action: UnknownAction): action is UnknownAction =>
  action.type.startsWith(`${api.reducerPath}/executeMutation/`) && !action.type.endsWith('pending');

/**
 * Counts the moments at which the company's records may have changed. Cache tags would throw away
 * the lists that are not on screen, and those are what the office falls back on without a server.
 */
export const revisionSlice = createSlice({
  name: 'revision',
  initialState: 0,
  reducers: { recordsChanged: (revision) => revision + 1 },
  extraReducers: (builder) => builder.addMatcher(isSettledWrite, (revision) => revision + 1),
});

export const { recordsChanged } = revisionSlice.actions;
