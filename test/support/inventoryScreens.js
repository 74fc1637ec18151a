import { openApp, tap } from './app';
import { chosenFile } from './spreadsheets';

export async function openInventory(staff) {
  const isAdmin = staff.user.role === 'admin';
  const phone = await openApp({
    as: staff,
    tab: isAdmin ? 'More' : 'Inventory',
  });
  if (isAdmin) {
    await tap(/^Inventory/);
  }
  return phone;
}

/** Opens the import and picks a file with these bytes. */
export async function pickForImport(staff, bytes) {
  const phone = await openInventory(staff);
  phone.fileToPick = chosenFile(bytes);
  await tap('Import');
  await tap('Pick a file');
  return phone;
}
