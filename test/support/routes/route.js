export const OWNER = ['owner'];
export const OWNERS = ['owner', 'otherOwner'];
export const ADMIN = ['admin'];
export const ADMINS = ['admin', 'otherAdmin'];
export const AGENDA = ['admin', 'scheduler'];
export const BOTH_SIDES = ['owner', ...AGENDA];
export const ANY_SIDE = [...OWNERS, ...AGENDA, 'otherAdmin'];
export const ORDER_TAKERS = ['admin', 'receptionist'];
export const COUNTER = [...ORDER_TAKERS, 'scheduler'];
export const STOREROOM = ['admin', 'stockKeeper'];
export const ON_THE_ORDER = ['admin', 'mechanic'];
export const STAFF = [
  'admin',
  'mechanic',
  'stockKeeper',
  'bookkeeper',
  'receptionist',
  'scheduler',
];
export const SIGNED_IN = [...OWNERS, ...STAFF, 'otherAdmin'];
/** For routes that name no record, where another workshop gets its own. */
export const ofAnyWorkshop = names => [...names, 'otherAdmin'];

/** `parts` is given a function that answers a record's id. Its `ids` fill the path's `:id`s in order. */
export function route(name, admitted, parts = () => ({})) {
  const [method, path] = name.split(' ');
  async function request(id) {
    const { ids = [], body } = await parts(id);
    return {
      method,
      path: ids.reduce((filled, value) => filled.replace(':id', value), path),
      body,
    };
  }
  return { method, path, admitted, request };
}
