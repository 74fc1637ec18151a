import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Call } from '@services/calls';
import type { Fault } from '@services/failure';

export type ChangeKind =
  | 'customer'
  | 'motorcycle'
  | 'mileage'
  | 'reminders'
  | 'record'
  | 'deletion'
  | 'message'
  | 'order'
  | 'item'
  | 'supplier'
  | 'workshop'
  | 'profile'
  | 'upload';

/** A form as it was typed, and the screen that can show it again. */
export interface Draft {
  screen: string;
  params?: object;
  values: object;
  /** The refused change that this one corrects. */
  corrects?: string;
}

export interface NewChange<Answer = unknown> {
  kind: ChangeKind;
  /** What tells it apart in the tray: a name, a plate. */
  title: string;
  call: Call<Answer>;
  draft?: Draft;
}

export interface Change extends NewChange {
  /** Also its Idempotency-Key. */
  id: string;
  /** Set once the server has refused it. It then waits for the user. */
  refusal?: Fault;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as Change[],
  reducers: {
    outboxChanged: (_, { payload }: PayloadAction<Change[]>) => payload,
  },
});

export const { outboxChanged } = outboxSlice.actions;
