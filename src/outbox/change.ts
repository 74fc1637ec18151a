import type { Area } from '@guaya/domain';
import type { ErrorInfo } from '@services/ApiError';
import { v4 as uuid } from 'uuid';
import { definitionOf, type Command } from './commands';
import type { CommandIds } from './defineCommand';

/** A command in the outbox. */
export type Change = Command & {
  /** Also its Idempotency-Key. */
  id: string;
  /** What tells it apart in the tray: a name, a plate. */
  title: string;
  savedAt: string;
  /** Set once the server has refused it. It then waits for the user. */
  error?: ErrorInfo;
};

export function newChange(command: Command, title: string): Change {
  return { ...command, id: uuid(), title, savedAt: new Date().toISOString() };
}

/** `payload` has to suit the change's type. */
export function withPayload(
  change: Change,
  payload: Command['payload'],
): Change {
  return { ...change, payload } as Change;
}

export function isPending({ error }: Change): boolean {
  return error === undefined;
}

/** Someone else changed the same thing. Its edit runs from their value to the user's. */
export function isConflict({ error }: Change): boolean {
  return error?.code === 'staleVersion';
}

export function idsOf(
  command: Command,
  ...roles: (keyof CommandIds)[]
): string[] {
  const ids = definitionOf(command).ids(command.payload);
  return roles.flatMap(role => ids[role] ?? []).flatMap(id => id ?? []);
}

export function staleAfter(command: Command): Area[] {
  return definitionOf(command).request(command.payload).stale;
}
