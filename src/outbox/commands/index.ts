import { ApiError } from '@services/ApiError';
import { z } from 'zod';
import { defineCommand, type CommandDefinition } from '../defineCommand';
import { labelled } from '../details';
import { appointmentCommands } from './appointments';
import { customerMotorcycleCommands } from './customerMotorcycles';
import { customerCommands } from './customers';
import { inquiryCommands } from './inquiries';
import { itemCommands } from './items';
import { mileageCommands } from './mileage';
import { motorcycleCommands } from './motorcycles';
import { orderCommands } from './orders';
import { savedReplyCommands } from './savedReplies';
import { serviceRecordCommands } from './serviceRecords';
import { settingsCommands } from './settings';
import { supplierCommands } from './suppliers';
import { uploadCommands } from './uploads';

/** Stands in for a stored entry that is damaged, so that the tray can show what is left of it. */
const unreadable = defineCommand({
  schema: z.object({ text: z.string() }),
  request() {
    throw new ApiError({ code: 'unreadableChange' }, 400);
  },
  ids: () => ({}),
  pending: () => ({}),
  details: ({ text }, { t }) => labelled(t('outbox.remains'))(text),
});

/** Every write that can wait for a signal. The names are stored, so they never change. */
const COMMANDS = {
  ...appointmentCommands,
  ...customerCommands,
  ...customerMotorcycleCommands,
  ...inquiryCommands,
  ...itemCommands,
  ...mileageCommands,
  ...motorcycleCommands,
  ...orderCommands,
  ...savedReplyCommands,
  ...serviceRecordCommands,
  ...settingsCommands,
  ...supplierCommands,
  ...uploadCommands,
  unreadable,
};
type Definitions = typeof COMMANDS;

export type CommandType = keyof Definitions;
export const COMMAND_TYPES = Object.keys(COMMANDS) as CommandType[];

export type PayloadOf<Type extends CommandType> = z.output<
  Definitions[Type]['schema']
>;
export type AnswerOf<Type extends CommandType> = ReturnType<
  Definitions[Type]['request']
>['answer'];

export type Command = {
  [Type in CommandType]: { type: Type; payload: PayloadOf<Type> };
}[CommandType];

/** Hand it only that command's own payload. */
export function definitionOf({
  type,
}: Pick<Command, 'type'>): CommandDefinition<Command['payload']> {
  return COMMANDS[type];
}
