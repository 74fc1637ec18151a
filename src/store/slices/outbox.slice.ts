import type { Change } from '@outbox/change';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as Change[],
  reducers: {
    outboxChanged: (_, { payload }: PayloadAction<Change[]>) => payload,
  },
});

export const { outboxChanged } = outboxSlice.actions;
