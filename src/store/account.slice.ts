import type { ErrorCode, User } from '@guaya/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AccountState {
  user: User | null;
  /** Why the server ended the last sign-in, for the sign-in screen to say. */
  endedBecause?: ErrorCode;
  /** Rises when the user loses a permission, so that every screen starts over. */
  accessEpoch: number;
}

const initialState: AccountState = { user: null, accessEpoch: 0 };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userKnown: ({ accessEpoch }, { payload }: PayloadAction<User>) => ({
      user: payload,
      accessEpoch,
    }),
    permissionLost: ({ accessEpoch }, { payload }: PayloadAction<User>) => ({
      user: payload,
      accessEpoch: accessEpoch + 1,
    }),
    signedOut: (_, { payload }: PayloadAction<ErrorCode | undefined>) => ({
      ...initialState,
      endedBecause: payload,
    }),
  },
});

export const { userKnown, permissionLost, signedOut } = accountSlice.actions;
