import {
  bogotaDay,
  bogotaInstant,
  idSchema,
  instantSchema,
  needsCustomerChoice,
  type Appointment,
  type AppointmentDetail,
  type AppointmentQuery,
  type AppointmentView,
  type ItemsPage,
} from '@guaya/domain';
import { z } from 'zod';
import { DAY, later } from '../clock';
import { bindInto, type Bind } from '../database/binding';
import type { Db } from '../database/db';
import { HttpError } from '../http/HttpError';
import { readCursor, toItemsPage } from '../http/paging';
import type { Viewer } from '../http/viewer';
import { lookalikesOf } from './customerMatching';
import { APPOINTMENTS_OF, hasOpenProposal, unanswered } from './sqlFragments';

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
      return `${unanswered('a')} AND a.start > $2`;
    case 'proposed':
      return hasOpenProposal('a');
    case 'expired':
      return `${unanswered('a')}
        AND a.start BETWEEN ${bind(later(now, -EXPIRED_SHOWN_FOR))} AND $2`;
  }
}

/** What lies ahead comes soonest first, and history comes latest first. */
function isSoonestFirst(view: AppointmentView | undefined): boolean {
  return view === 'upcoming' || view === 'waiting' || view === 'proposed';
}

export async function listAppointments(
  db: Db,
  viewer: Viewer,
  query: AppointmentQuery,
): Promise<ItemsPage<Appointment>> {
  const { view, customerId, cursor, limit } = query;
  if (customerId && viewer.side === 'owner') {
    throw new HttpError(403, 'notPermitted');
  }
  const values: unknown[] = [viewer.id, viewer.now];
  const bind = bindInto(values);
  const [order, beyond] = isSoonestFirst(view) ? ['ASC', '>'] : ['DESC', '<'];
  const last = readCursor(cursor, sortKeySchema);

  const clauses = [
    APPOINTMENTS_OF[viewer.side],
    view && inView(view, viewer.now, bind),
    customerId && `a.customer_id = ${bind(customerId)}`,
    last && `(a.start, a.id) ${beyond} (${last.map(bind).join(', ')})`,
  ];
  const rows = await db.all<Appointment>(
    `${clauses.filter(Boolean).join(' AND ')}
     ORDER BY a.start ${order}, a.id ${order} LIMIT ${bind(limit + 1)}`,
    values,
  );
  return toItemsPage(rows, limit, ({ start, id }) => [start, id]);
}

type BookLinks = Pick<AppointmentDetail, 'customerMotorcycleId' | 'orderId'>;

function readBookLinks(db: Db, id: string): Promise<BookLinks> {
  return db.one(
    `SELECT
       (SELECT id FROM customer_motorcycles
        WHERE id = a.customer_motorcycle_id AND customer_id = a.customer_id AND removed_at IS NULL
       ) AS customer_motorcycle_id,
       (SELECT id FROM orders WHERE appointment_id = a.id AND status <> 'cancelled') AS order_id
     FROM appointments a WHERE a.id = $1`,
    [id],
  );
}

export async function findAppointment(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<AppointmentDetail | undefined> {
  const appointment = await db.first<Appointment>(
    `${APPOINTMENTS_OF[viewer.side]} AND a.id = $3`,
    [viewer.id, viewer.now, id],
  );
  if (!appointment) {
    return undefined;
  }
  if (viewer.side === 'owner') {
    return {
      ...appointment,
      customerMotorcycleId: null,
      orderId: null,
      lookalikes: [],
    };
  }
  return {
    ...appointment,
    ...(await readBookLinks(db, id)),
    lookalikes: needsCustomerChoice(appointment)
      ? await lookalikesOf(db, appointment)
      : [],
  };
}
