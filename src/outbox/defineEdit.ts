import {
  isEmptyEdit,
  mergeEdit,
  versionSchema,
  type Edit,
} from '@guaya/domain';
import type { WriteCall } from '@services/calls';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import type {
  CommandDefinition,
  CommandIds,
  FormRoute,
  PendingContext,
  ReadFromServer,
} from './defineCommand';
import { detailsOf, type DetailsByField, type Formatters } from './details';
import type { Effects } from './records';

export interface VersionedEdit<Fields> {
  edit: Edit<Fields>;
  /** That of the record which the edit started from. Null has it merged before it is sent. */
  version: number | null;
}

export type EditPayload<Target, Fields> = VersionedEdit<Fields> & {
  target: Target;
};

interface EditDefinition<Target, Fields, Answer> {
  /** Names the record. */
  target: z.ZodType<Target>;
  fields: z.ZodObject & z.ZodType<Fields>;
  current(
    target: Target,
    read: ReadFromServer,
  ): Promise<NoInfer<Partial<Fields>> & { version: number }>;
  request(
    target: Target,
    body: NoInfer<Partial<Fields>> & { version: number },
  ): WriteCall<Answer>;
  ids(target: Target, changes: NoInfer<Partial<Fields>>): CommandIds;
  pending(
    target: Target,
    edit: NoInfer<Edit<Fields>>,
    context: PendingContext,
  ): Effects;
  details(formatters: Formatters): NoInfer<DetailsByField<Fields>>;
  form(target: Target): FormRoute;
}

/** A command that holds only the fields that changed, and can be merged with someone else's. */
export function defineEdit<Target, Fields extends object, Answer>(
  definition: EditDefinition<Target, Fields, Answer>,
): CommandDefinition<EditPayload<Target, Fields>, Answer> {
  // The values are the server's to judge: a rule made stricter must not make them unreadable.
  const valuesSchema = z.partialRecord(
    definition.fields.keyof(),
    z.unknown(),
  ) as z.ZodType<Partial<Fields>>;

  return {
    schema: z.object({
      target: definition.target,
      edit: z.object({ from: valuesSchema, to: valuesSchema }),
      version: versionSchema.nullable(),
    }),
    request: ({ target, edit, version }) =>
      definition.request(target, { ...edit.to, version: version ?? 0 }),
    ids: ({ target, edit }) => definition.ids(target, edit.to),
    pending: ({ target, edit }, context) =>
      definition.pending(target, edit, context),
    details: ({ edit }, formatters) =>
      detailsOf(definition.details(formatters), edit.to, edit.from),
    form: ({ target }) => definition.form(target),

    async rebase({ target, edit }, read, abandoned) {
      const current = await definition.current(target, read);
      const { changes } = definition.ids(target, {});
      const ownEdits = abandoned
        .filter(other =>
          isEqual(definition.ids(other.target, {}).changes, changes),
        )
        .map(other => other.edit);
      const { accepted, conflict } = mergeEdit(current, edit, ownEdits);
      return {
        accepted: isEmptyEdit(accepted)
          ? null
          : { target, edit: accepted, version: current.version },
        conflict: isEmptyEdit(conflict)
          ? null
          : { target, edit: conflict, version: null },
      };
    },
  };
}
