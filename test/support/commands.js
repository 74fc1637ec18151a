import { editBetween } from '@guaya/domain';
import { definitionOf } from '@outbox/commands';
import { randomUUID } from 'node:crypto';

/** Saves a command as its form would, but leaves a refusal in the tray. */
export function save(runtime, type, payload, title = type) {
  const parsed = definitionOf({ type }).schema.parse(payload);
  return runtime.outbox.save({ type, payload: parsed }, title);
}

/** `record` is what the form opened on. */
export function saveEdit(runtime, type, record, changes, target = record.id) {
  const edit = editBetween(record, changes);
  return save(runtime, type, { target, edit, version: record.version });
}

export function withId(fields) {
  return { id: randomUUID(), ...fields };
}

export function trayOf(runtime) {
  return runtime.store.getState().outbox;
}
