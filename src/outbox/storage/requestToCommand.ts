import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { idsOf, isPending, type Change } from '../change';

// Format 1 stored HTTP requests. This is the only code that reads meaning from a path.

const valuesSchema = z.record(z.string(), z.unknown());

const format1Schema = z.object({
  position: z.number(),
  change: z.object({
    id: z.string(),
    title: z.string(),
    call: z.object({
      method: z.string(),
      path: z.string(),
      body: valuesSchema.default({}),
      file: z.unknown().optional(),
    }),
    draft: z.object({ values: valuesSchema }).optional(),
    refusal: z.looseObject({ code: z.string() }).optional(),
  }),
});

type Values = z.output<typeof valuesSchema>;

interface OldRequest {
  id?: string;
  childId?: string;
  body: Values;
  file?: unknown;
  edit: object;
}

const IDS = /[\da-f-]{36}/g;

const COMMAND_OF_ROUTE: Record<
  string,
  (request: OldRequest) => [string, object]
> = {
  'POST /customers': ({ body }) => [
    'registerCustomer',
    { ...body, otherPhones: [] },
  ],
  'PUT /customers/:id': ({ id, edit }) => [
    'editCustomer',
    { ...edit, target: id },
  ],
  'POST /customers/:id/motorcycles': ({ id, body }) => [
    'addCustomerMotorcycle',
    { customerId: id, motorcycle: body },
  ],
  'PUT /customers/:id/motorcycles/:id': ({ id, childId, edit }) => [
    'editCustomerMotorcycle',
    { ...edit, target: { customerId: id, motorcycleId: childId } },
  ],
  'POST /orders': ({ body }) => ['openOrder', { ...body, mechanicName: null }],
  'PUT /orders/:id': ({ id, edit }) => ['editOrder', { ...edit, target: id }],
  'POST /inquiries': ({ body }) => [
    'sendInquiry',
    {
      inquiry: body,
      workshop: { name: '', phone: '', listed: true },
      motorcycle: null,
    },
  ],
  'POST /inquiries/:id/messages': ({ id, body }) => [
    'sendMessage',
    { ...body, inquiryId: id },
  ],
  'POST /inventory': ({ body }) => ['addItem', body],
  'PUT /inventory/:id': ({ id, edit }) => ['editItem', { ...edit, target: id }],
  'DELETE /inventory/:id': ({ id }) => ['deleteItem', { id }],
  'POST /suppliers': ({ body }) => ['addSupplier', body],
  'PUT /suppliers/:id': ({ id, edit }) => [
    'editSupplier',
    { ...edit, target: id },
  ],
  'DELETE /suppliers/:id': ({ id }) => ['deleteSupplier', { id }],
  'POST /motorcycles': ({ body }) => ['addMotorcycle', body],
  'PUT /motorcycles/:id': ({ id, edit }) => [
    'editMotorcycle',
    { ...edit, target: id },
  ],
  'DELETE /motorcycles/:id': ({ id }) => ['deleteMotorcycle', { id }],
  'PUT /motorcycles/:id/intervals': ({ id, edit }) => [
    'editIntervals',
    { ...edit, target: id },
  ],
  'POST /motorcycles/:id/mileage': ({ id, body }) => [
    'updateMileage',
    { ...body, motorcycleId: id },
  ],
  'POST /motorcycles/:id/mileage/undo': ({ id, body }) => [
    'undoMileage',
    { ...body, motorcycleId: id },
  ],
  'POST /motorcycles/:id/mileage/correction': ({ id, body }) => [
    'correctMileage',
    { motorcycleId: id, correction: body },
  ],
  'POST /motorcycles/:id/records': ({ id, body }) => [
    'addServiceRecord',
    { motorcycleId: id, record: body },
  ],
  'PUT /motorcycles/:id/records/:id': ({ id, childId, body, edit }) => [
    'editServiceRecord',
    {
      ...edit,
      target: {
        motorcycleId: id,
        recordId: childId,
        known: { ...body, id: childId },
      },
    },
  ],
  'DELETE /motorcycles/:id/records/:id': ({ id, childId }) => [
    'deleteServiceRecord',
    { motorcycleId: id, recordId: childId },
  ],
  'PUT /me': ({ edit }) => ['editProfile', { ...edit, target: 'me' }],
  'PUT /workshop': ({ edit }) => [
    'editWorkshop',
    { ...edit, target: 'workshop' },
  ],
  'PUT /workshop/closures': ({ edit }) => [
    'editClosures',
    { ...edit, target: 'workshop' },
  ],
  'POST /media': ({ body, file }) => ['upload', { file, fields: body }],
};

function withLineIds(body: Values): Values {
  return Array.isArray(body.lines)
    ? { ...body, lines: body.lines.map(line => ({ ...line, id: uuid() })) }
    : body;
}

/**
 * The request holds the whole record, and the draft names the fields that were
 * typed in. What they held before is not known, so if the record has changed
 * since, each goes to the tray beside the server's value.
 */
function editOf(
  { version = 1, ...record }: Values,
  typed: Values = record,
): object {
  const to = Object.fromEntries(
    Object.entries(record).filter(([field]) => field in typed),
  );
  return { edit: { from: {}, to }, version };
}

export function requestToCommand(entry: unknown): unknown {
  const { position, change } = format1Schema.parse(entry);
  const { call, draft, refusal, ...kept } = change;
  const [id, childId] = call.path.match(IDS) ?? [];
  const body = withLineIds(call.body);
  const toCommand =
    COMMAND_OF_ROUTE[`${call.method} ${call.path.replace(IDS, ':id')}`];
  const [type, payload] =
    toCommand?.({
      id,
      childId,
      body,
      file: call.file,
      edit: editOf(body, draft?.values),
    }) ?? [];
  return {
    position,
    change: {
      ...kept,
      type,
      payload,
      savedAt: new Date().toISOString(),
      // An edit that lost to another can be merged now.
      error: refusal?.code === 'staleVersion' ? undefined : refusal,
    },
  };
}

/** In format 1 a record's second edit carried on from its first and holds all of it, so the first can go. */
export function repeatedEdits(changes: Change[]): Change[] {
  const fromFormat1 = changes
    .filter(isPending)
    .filter(
      ({ payload }) =>
        'edit' in payload && Object.keys(payload.edit.from).length === 0,
    );
  const recordOf = (change: Change): string =>
    [change.type, ...idsOf(change, 'changes')].join();
  const lastEdits = new Map(
    fromFormat1.map(change => [recordOf(change), change]),
  );
  return fromFormat1.filter(
    change => lastEdits.get(recordOf(change)) !== change,
  );
}
