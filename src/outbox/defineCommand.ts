import type { LocalFile } from '@device/types';
import type { Customer, User } from '@guaya/domain';
import type { Routes } from '@navigation/types';
import type { ReadCall, WriteCall } from '@services/calls';
import type { z } from 'zod';
import type { Detail, Formatters } from './details';
import type { Effects } from './records';

type Ids = (string | null | undefined)[];

export interface CommandIds {
  creates?: Ids;
  /** These are marked as unsent, like those it creates. */
  changes?: Ids;
  /** It waits for whatever creates these, or those it changes. */
  needs?: Ids;
}

export interface PendingContext {
  user: User;
  savedAt: string;
  customerById(id: string): Customer | undefined;
}

export type FormRoute = {
  [Name in keyof Routes]: [Name, Routes[Name]];
}[keyof Routes];

export type ReadFromServer = <Answer>(
  call: ReadCall<Answer>,
) => Promise<Answer>;

/** An edit set against the server's current record. Each is null if it would change nothing. */
export interface Rebased<Payload> {
  accepted: Payload | null;
  conflict: Payload | null;
}

/** Everything that the app knows about one kind of offline write. */
export interface CommandDefinition<Payload, Answer = unknown> {
  /** Checks the payload when it is read back from storage. */
  schema: z.ZodType<Payload>;
  /** The call also says what it makes stale. */
  request(payload: Payload): WriteCall<Answer>;
  ids(payload: Payload): CommandIds;
  /** How it looks until the server's own data shows it. */
  pending(payload: Payload, context: PendingContext): Effects;
  /** What was typed, for the tray. */
  details(payload: Payload, formatters: Formatters): Detail[];
  /** Where it is corrected once refused. */
  form?(payload: Payload): FormRoute;
  /** A kept file, which is removed with the command. */
  file?(payload: Payload): LocalFile;
  /** Edits only. `abandoned` are the refused and discarded commands of this type. */
  rebase?(
    payload: Payload,
    read: ReadFromServer,
    abandoned: Payload[],
  ): Promise<Rebased<Payload>>;
}

export function defineCommand<Payload, Answer>(
  definition: CommandDefinition<Payload, Answer>,
): CommandDefinition<Payload, Answer> {
  return definition;
}
