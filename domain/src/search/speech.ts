function listOf(words: string): string[] {
  return words.trim().split(/\s+/);
}

const TITLES = listOf(`
  don dona sr sra srta senor senora senorita dr dra doctor doctora
  ing ingeniero ingeniera profe mr mrs ms
`);

const LABELS = listOf(`
    cliente nombre placa placas plate
  cedula ced cc ce ti ppt nit documento doc pasaporte id
  celular cel telefono tel whatsapp phone numero nro
`);

/** These also begin the names of businesses. */
const MOTORCYCLE_LABELS = listOf('moto marca linea color');

export const NOT_NAMES = new Set([...TITLES, ...LABELS]);

/** Said before a name, a number or a motorcycle, and no part of it. */
export const LEAD_INS = new Set([...NOT_NAMES, ...MOTORCYCLE_LABELS]);

/** The small words of `Juan de la Cruz` and of `el de la NKD roja`. */
export const PARTICLES = new Set(listOf('de del el la las los y con'));

/** Abbreviations and nicknames, each with the word that it stands for. */
export const SHORT_FORMS = new Map(
  Object.entries({
    ma: 'maria',
    fco: 'francisco',
    fdo: 'fernando',
    fda: 'fernanda',
    gmo: 'guillermo',
    gpe: 'guadalupe',
    stgo: 'santiago',
    fdez: 'fernandez',
    glez: 'gonzalez',
    hdez: 'hernandez',
    hdz: 'hernandez',
    mtnez: 'martinez',
    mtz: 'martinez',
    rdguez: 'rodriguez',
    rguez: 'rodriguez',
    cia: 'compania',
    hnos: 'hermanos',
    ltda: 'limitada',
    sta: 'santa',
    vda: 'viuda',
    chepe: 'jose',
    chucho: 'jesus',
    lucho: 'luis',
    nacho: 'ignacio',
    pacho: 'francisco',
  }),
);

/** Whether either word stands for the other. */
export function isShortAndFull(one: string, other: string): boolean {
  return SHORT_FORMS.get(one) === other || SHORT_FORMS.get(other) === one;
}
