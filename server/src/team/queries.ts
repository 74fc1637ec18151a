import {
  anyText,
  idSchema,
  type ItemsPage,
  type Member,
  type PageQuery,
  type PermissionChanges,
} from '@guaya/domain';
import { z } from 'zod';
import { USER_COLUMNS } from '../accounts/queries';
import type { Db } from '../database/db';
import { readCursor, toItemsPage } from '../http/paging';

const MEMBER_COLUMNS = `${USER_COLUMNS}, u.active`;
const IN_TEAM = `u.workshop_id = $1 AND u.role = 'mechanic'`;

const sortKeySchema = z.tuple([z.boolean(), anyText(120), idSchema]);

/** Active mechanics first, then by name. */
export async function listMembers(
  db: Db,
  workshopId: string,
  { limit, cursor }: PageQuery,
): Promise<ItemsPage<Member>> {
  const [isInactive, name, id] = readCursor(cursor, sortKeySchema) ?? [];
  const rows = await db.all<Member>(
    `SELECT ${MEMBER_COLUMNS} FROM users u
     WHERE ${IN_TEAM} AND ($4::uuid IS NULL OR (NOT u.active, u.name, u.id) > ($2, $3, $4))
     ORDER BY NOT u.active, u.name, u.id LIMIT $5`,
    [workshopId, isInactive, name, id, limit + 1],
  );
  return toItemsPage(rows, limit, last => [!last.active, last.name, last.id]);
}

export function getMember(
  db: Db,
  workshopId: string,
  id: string,
): Promise<Member> {
  return db.one(
    `SELECT ${MEMBER_COLUMNS} FROM users u WHERE ${IN_TEAM} AND u.id = $2`,
    [workshopId, id],
  );
}

export function setPermissions(
  db: Db,
  workshopId: string,
  id: string,
  {
    canEditInventory,
    canSeeIncome,
    canCreateOrders,
    canManageAppointments,
  }: PermissionChanges,
): Promise<Member> {
  return db.one(
    `UPDATE users u SET can_edit_inventory = coalesce($3, can_edit_inventory),
       can_see_income = coalesce($4, can_see_income),
       can_create_orders = coalesce($5, can_create_orders),
       can_manage_appointments = coalesce($6, can_manage_appointments)
     WHERE ${IN_TEAM} AND u.id = $2 RETURNING ${MEMBER_COLUMNS}`,
    [
      workshopId,
      id,
      canEditInventory,
      canSeeIncome,
      canCreateOrders,
      canManageAppointments,
    ],
  );
}

export function setActive(
  db: Db,
  workshopId: string,
  id: string,
  active: boolean,
): Promise<Member> {
  return db.one(
    `UPDATE users u SET active = $3 WHERE ${IN_TEAM} AND u.id = $2 RETURNING ${MEMBER_COLUMNS}`,
    [workshopId, id, active],
  );
}
