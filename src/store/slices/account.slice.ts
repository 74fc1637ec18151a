import type { ErrorCode, User } from '@guaya/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AccountState {
  user: User | null;
  /** Why the server ended the last sign-in, for the sign-in screen to say. */
  endedBecause?: ErrorCode;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState: { user: null } as AccountState,
  reducers: {
    userKnown: (_, { payload }: PayloadAction<User>) => ({ user: payload }),
    signedOut: (_, { payload }: PayloadAction<ErrorCode | undefined>) => ({
      user: null,
      endedBecause: payload,
    }),
  },
});

export const { userKnown, signedOut } = accountSlice.actions;
