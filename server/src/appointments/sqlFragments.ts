// In the SQL below, $1 is the viewer's id and $2 the present moment.

export const BELONGS_TO = {
  owner: 'a.owner_user_id = $1',
  workshop: 'a.workshop_id = $1',
};

/** A proposal lapses when its time comes. Phones follow the clock with `openProposal`. */
export function hasOpenProposal(alias: string): string {
  return `${alias}.proposed_start > $2`;
}

/** A request that is not under offer, so the next move is the workshop's. */
export function unanswered(alias: string): string {
  return `${alias}.status = 'requested'
    AND (${hasOpenProposal(alias)}) IS NOT TRUE`;
}

/** Whether it is a side's turn to answer `a`. */
export const WAITS_FOR = {
  owner: `${hasOpenProposal('a')} AND a.proposed_by = 'workshop'`,
  workshop: `(${unanswered('a')} AND a.start > $2
    OR ${hasOpenProposal('a')} AND a.proposed_by = 'owner')`,
};

/** The time that `a` is after and does not hold yet. */
export const WANTED_START = `
  CASE WHEN ${hasOpenProposal('a')} THEN a.proposed_start
       WHEN a.status = 'requested' AND a.start > $2 THEN a.start END`;

/** The SQL of `isStillToCome`. */
export const STILL_TO_COME = `
  (a.status IN ('requested', 'confirmed') AND a.start > $2 OR ${hasOpenProposal('a')})`;

export const IS_REMINDED = 'a.reminded_start IS NOT DISTINCT FROM a.start';

const CAPACITY = '(SELECT capacity FROM workshops WHERE id = a.workshop_id)';
/** The same when the viewer is the workshop, read once rather than for each row. */
const OWN_CAPACITY = '(SELECT capacity FROM workshops WHERE id = $1)';

function countHolders(condition: string): string {
  return `(SELECT count(place) FROM appointments holder
    WHERE holder.workshop_id = a.workshop_id AND holder.status IN ('confirmed', 'done') AND ${condition})`;
}

/** Those who were confirmed last are the ones who no longer fit. */
export const IS_OVER_CAPACITY = `
  (a.status = 'confirmed' AND a.start > $2 AND a.place > ${OWN_CAPACITY}
    AND ${countHolders('holder.start = a.start AND holder.place <= a.place')} > ${OWN_CAPACITY})`;

const PERSON = `json_build_object('name', name, 'phone', phone)`;
const MOTORCYCLE = `json_build_object('plate', plate, 'brand', brand, 'model', model)`;

/** From the book once `a` is filed there, and until then from the owner's account. */
export function ofPerson(expression: string): string {
  return `CASE WHEN a.customer_id IS NULL
    THEN (SELECT ${expression} FROM users WHERE id = a.owner_user_id)
    ELSE (SELECT ${expression} FROM customers WHERE id = a.customer_id AND removed_at IS NULL) END`;
}

/** Likewise, from the book or else from the owner's garage, unless the customer was erased. */
export function ofMotorcycle(expression: string): string {
  return `CASE WHEN a.customer_motorcycle_id IS NULL
    THEN (SELECT ${expression} FROM motorcycles WHERE id = a.motorcycle_id AND NOT EXISTS (
            SELECT FROM customers WHERE id = a.customer_id AND removed_at IS NOT NULL))
    ELSE (SELECT ${expression} FROM customer_motorcycles
          WHERE id = a.customer_motorcycle_id AND removed_at IS NULL) END`;
}

const SHARED_COLUMNS = `
  a.id, a.workshop_id, a.owner_user_id, a.motorcycle_id, a.start, a.reason, a.status,
  a.proposed_start, a.proposed_by, a.turned_down_start, a.cancellation, a.closing_reason,
  (SELECT json_build_object('name', name, 'address', address, 'city', city, 'phone', phone,
     'listed', listed, 'hasLeft', closed_at IS NOT NULL)
   FROM workshops WHERE id = a.workshop_id) AS workshop,
  ${countHolders(`holder.start = ${WANTED_START}`)} >= ${CAPACITY} AS is_time_taken`;

/** Each side's `Appointment`. The owner's never touches the workshop's book. */
export const COLUMNS_FOR = {
  owner: `
    ${SHARED_COLUMNS}, NULL AS customer_id, 0 AS rivals,
      false AS is_over_capacity, false AS is_reminded,
      (SELECT ${PERSON} FROM users WHERE id = $1) AS person,
      (SELECT ${MOTORCYCLE} FROM motorcycles WHERE id = a.motorcycle_id)  AS motorcycle`,
  workshop: `
    ${SHARED_COLUMNS}, a.customer_id,
      ${ofPerson(PERSON)} AS person, ${ofMotorcycle(MOTORCYCLE)} AS motorcycle,
      ${IS_OVER_CAPACITY} AS is_over_capacity, ${IS_REMINDED} AS is_reminded,
      (SELECT count(*) FROM appointments rival
       WHERE ${unanswered('a')} AND a.start > $2 AND ${unanswered('rival')} AND rival.id <> a.id
         AND rival.workshop_id = $1 AND rival.start = a.start
         AND ${countHolders('holder.start = a.start')} + 1 >= ${OWN_CAPACITY})  AS rivals`,
};
