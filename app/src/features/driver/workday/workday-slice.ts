import type { StorageTrouble, WorkView } from '@dispatch/sync';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A mirror of the signed-in driver's queue, which owns all of this. */
export interface WorkdayState extends WorkView {
  trouble: StorageTrouble | null;
  /** The company's day. */
  today: string;
}

const initialState: WorkdayState = {
  loaded: false,
  jobs: [],
  stock: { groups: [], moves: [] },
  cameraOrderId: null,
  cameraForm: 'completion',
  trouble: null,
  today: '',
};

export const workdaySlice = createSlice({
  name: 'workday',
  initialState,
  reducers: {
    workdayChanged: (_state, { payload }: PayloadAction<WorkdayState>) => payload,
    workdayClosed: () => initialState,
  },
});

export const { workdayChanged, workdayClosed } = workdaySlice.actions;
