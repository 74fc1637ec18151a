import {
  bogotaDay,
  bogotaInstant,
  idSchema,
  instantSchema,
  needsCustomerChoice,
  plusDays,
  type Appointment,
  type AppointmentDetail,
  type AppointmentQuery,
  type AppointmentView,
  type Day,
  type ItemsPage,
  type PageQuery,
} from '@guaya/domain';
import { z } from 'zod';
import { DAY, later } from '../clock';
import { findPlateHolder } from '../customers/queries';
import { bindInto, type Bind } from '../database/binding';
import type { Db } from '../database/db';
import { HttpError, orNotFound } from '../http/HttpError';
import { readCursor, toItemsPage } from '../http/paging';
import type { Viewer } from '../http/viewer';
import { withClosures } from './closures';
import { lookalikesOf } from './customerMatching';
import { findOrderOf } from './lookups';
import {
  BELONGS_TO,
  COLUMNS_FOR,
  hasOpenProposal,
  unanswered,
  WAITS_FOR,
} from './sqlFragments';

const EXPIRED_SHOWN_FOR = 7 * DAY;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

function inView(view: AppointmentView, now: Date, bind: Bind): string {
  switch (view) {
    // A refusal stays here until its day is over, so that it is not overlooked.
    case 'upcoming':
      return `(a.start >= ${bind(bogotaInstant(bogotaDay(now)))} OR ${hasOpenProposal('a')})
        AND a.status <> 'done' AND (a.cancellation IS NULL OR a.cancellation = 'byWorkshop')`;
    case 'past':
      return `(${inView('upcoming', now, bind)}) IS NOT TRUE`;
    case 'waiting':
      return WAITS_FOR.workshop;
    case 'proposed':
      return WAITS_FOR.owner;
    case 'unfiled':
      return `a.status IN ('confirmed', 'done') AND a.customer_id IS NULL AND a.owner_user_id IS NOT NULL`;

    case 'expired':
      return `${unanswered('a')}
        AND a.start BETWEEN ${bind(later(now, -EXPIRED_SHOWN_FOR))} AND $2`;
  }
}

/** What lies ahead comes soonest first, and history comes latest first. */
const SOONEST_FIRST: (AppointmentView | undefined)[] = [
  'upcoming',
  'waiting',
  'proposed',
];

function isConfirmedOn(day: Day, bind: Bind): string {
  return `a.status = 'confirmed'
    AND a.start >= ${bind(bogotaInstant(day))} AND a.start < ${bind(bogotaInstant(plusDays(day, 1)))}`;
}

type StoredAppointment = Omit<Appointment, 'isClosedThen' | 'isProposalClosed'>;

/** A page of the viewer's appointments `a` that meet every condition. */
export async function listWhere(
  db: Db,
  viewer: Viewer,
  { cursor, limit, isSoonestFirst }: PageQuery & { isSoonestFirst: boolean },
  conditions: (bind: Bind) => (string | undefined)[],
): Promise<ItemsPage<Appointment>> {
  const values: unknown[] = [viewer.id, viewer.now];
  const bind = bindInto(values);
  const [order, beyond] = isSoonestFirst ? ['ASC', '>'] : ['DESC', '<'];
  const last = readCursor(cursor, sortKeySchema);
  const clauses = [
    BELONGS_TO[viewer.side],
    ...conditions(bind),
    last && `(a.start, a.id) ${beyond} (${last.map(bind).join(', ')})`,
  ];
  // Few lie ahead. MATERIALIZED keeps the planner from walking through the past to reach them.
  const rows = await db.all<StoredAppointment>(
    `WITH a AS ${isSoonestFirst ? 'MATERIALIZED' : ''} (
       SELECT * FROM appointments a WHERE ${clauses.filter(Boolean).join(' AND ')})
     SELECT ${COLUMNS_FOR[viewer.side]} FROM a
     ORDER BY a.start ${order}, a.id ${order} LIMIT ${bind(limit + 1)}`,
    values,
  );
  return toItemsPage(
    await withClosures(db, rows, viewer.now),
    limit,
    ({ start, id }) => [start, id],
  );
}

export function listAppointments(
  db: Db,
  viewer: Viewer,
  { view, customerId, confirmedOn, ...page }: AppointmentQuery,
): Promise<ItemsPage<Appointment>> {
  // Either would tell an owner something of the workshop's book.
  if (viewer.side === 'owner' && (customerId || view === 'unfiled')) {
    throw new HttpError(403, 'notPermitted');
  }
  const isSoonestFirst =
    confirmedOn !== undefined || SOONEST_FIRST.includes(view);
  return listWhere(db, viewer, { ...page, isSoonestFirst }, bind => [
    view && inView(view, viewer.now, bind),
    confirmedOn && isConfirmedOn(confirmedOn, bind),
    customerId && `a.customer_id = ${bind(customerId)}`,
  ]);
}

type BookLinks = Omit<AppointmentDetail, keyof Appointment>;

const NO_BOOK_LINKS: BookLinks = {
  customerMotorcycleId: null,
  motorcycleHolder: null,
  orderId: null,
  orderMechanicId: null,
  lookalikes: [],
};

async function readBookLinks(
  db: Db,
  appointment: Appointment,
): Promise<BookLinks> {
  const { id, workshopId, customerId, motorcycle } = appointment;
  const order = await findOrderOf(db, id);
  const holder =
    customerId && motorcycle
      ? await findPlateHolder(db, workshopId, motorcycle.plate)
      : undefined;
  const isTheirs = holder?.customerId === customerId;
  return {
    customerMotorcycleId: isTheirs ? holder.motorcycleId : null,
    motorcycleHolder: isTheirs ? null : (holder ?? null),
    orderId: order?.id ?? null,
    orderMechanicId: order?.mechanicId ?? null,
    lookalikes: needsCustomerChoice(appointment)
      ? await lookalikesOf(db, appointment)
      : [],
  };
}

export async function findAppointment(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<AppointmentDetail | undefined> {
  const rows = await db.all<StoredAppointment>(
    `SELECT ${COLUMNS_FOR[viewer.side]} FROM appointments a
     WHERE ${BELONGS_TO[viewer.side]} AND a.id = $3`,
    [viewer.id, viewer.now, id],
  );
  const [appointment] = await withClosures(db, rows, viewer.now);
  if (!appointment) {
    return undefined;
  }
  const links =
    viewer.side === 'owner'
      ? NO_BOOK_LINKS
      : await readBookLinks(db, appointment);
  return { ...appointment, ...links };
}

export async function getAppointment(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<AppointmentDetail> {
  return orNotFound(await findAppointment(db, viewer, id));
}
