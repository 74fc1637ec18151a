import { appFolder } from '../fakes/native/disk';
import { user } from '../fakes/native/choosers';
import { files } from '../../src/device/native/files';
import { pickers } from '../../src/device/native/pickers';

const write = (name, text) => files.write(name, 'text/plain', btoa(text));
const textOf = async file => atob(await files.readBase64(file));

describe('files', () => {
  test('a name with accents and signs gets an address that needs no escaping', async () => {
    const file = await write('Recibo #12 Muñoz/100%.pdf', 'a');
    expect(file.uri).toMatch(/\/Recibo-12-Munoz-100-\.pdf$/);
  });

  test('two files with one name do not overwrite each other', async () => {
    const first = await write('firma.png', 'first');
    await write('firma.png', 'second');
    expect(await textOf(first)).toBe('first');
  });

  test('clearing the cache removes what was written', async () => {
    const file = await write('clientes.xlsx', 'a');
    await files.clearCache();
    await expect(textOf(file)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('a kept copy outlives the cache', async () => {
    const kept = await files.keep(await write('logo.png', 'logo'));
    await files.clearCache();
    expect(await textOf(kept)).toBe('logo');
  });

  test("a kept copy is found after an update has moved the app's folders", async () => {
    const kept = await files.keep(await write('logo.png', 'logo'));
    const uri = kept.uri.replace(appFolder, '/before/the/update');
    expect(await textOf({ ...kept, uri })).toBe('logo');
  });

  test('removing a file that is already gone is not an error', async () => {
    const file = await write('logo.png', 'a');
    await files.remove(file);
    await expect(files.remove(file)).resolves.toBeUndefined();
  });
});

describe('pickers', () => {
  test.each([
    ['gallery', () => pickers.pickImage('gallery')],
    ['document picker', () => pickers.pickSpreadsheet()],
  ])('backing out of the %s gives null', async (_name, open) => {
    user.choice = null;
    expect(await open()).toBeNull();
  });

  test('a document with no type comes back readable, with its name and size', async () => {
    user.choice = { name: 'Lista de precios.csv', text: 'sku;name' };
    const file = await pickers.pickSpreadsheet();
    expect({ ...file, text: await textOf(file) }).toMatchObject({
      ...user.choice,
      bytes: 8,
    });
  });

  test("iOS's image/jpg is given its proper type", async () => {
    user.choice = { type: 'image/jpg', text: 'photo' };
    expect((await pickers.pickImage('gallery')).type).toBe('image/jpeg');
  });

  test('clearing the cache removes what was picked', async () => {
    user.choice = { name: 'precios.csv', text: 'a' };
    const file = await pickers.pickSpreadsheet();
    await files.clearCache();
    await expect(textOf(file)).rejects.toMatchObject({ code: 'ENOENT' });
  });
});
