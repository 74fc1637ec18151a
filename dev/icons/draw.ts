// Draws every icon and launch image of both native projects: `npm run icons`.
import { chromium, type Page } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { chromiumPath } from '../chromium';
import { colors } from '../../src/theme';

const ANDROID_RES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Guaya/Images.xcassets';
const LAUNCHER_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

// The G of `GuayaMark`, as strokes on its square.
const SIDE = 96;
const STROKES = [
  { path: 'M66 30.5A25 25 0 1 0 73 49H64', width: 10 },
  { path: 'M64 49H47', width: 3.5 },
  { path: 'M43 49a3 3 0 1 0 6 0a3 3 0 1 0 -6 0', width: 6 },
];
const SQUARE = 'M0 0H96V96H0Z';
const ROUNDED_SQUARE =
  'M24 0H72A24 24 0 0 1 96 24V72A24 24 0 0 1 72 96H24A24 24 0 0 1 0 72V24A24 24 0 0 1 24 0Z';

interface Vector {
  dp: number;
  /** Room around the mark's square, in the mark's units. */
  margin: number;
  ink: string;
  hasTile?: boolean;
}

function writeVector(name: string, { dp, margin, ink, hasTile }: Vector): void {
  const tile = `
        <path
            android:fillColor="@color/action"
            android:pathData="${ROUNDED_SQUARE}" />`;
  const strokes = STROKES.map(
    ({ path, width }) => `
        <path
            android:pathData="${path}"
            android:strokeColor="${ink}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${width}" />`,
  );
  writeFileSync(
    `${ANDROID_RES}/drawable/${name}.xml`,
    `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${SIDE + 2 * margin}"
    android:viewportHeight="${SIDE + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin}">${hasTile ? tile : ''}${strokes.join('')}
    </group>
</vector>
`,
  );
}

async function writePng(
  page: Page,
  file: string,
  pixels: number,
  tile: string,
): Promise<void> {
  const strokes = STROKES.map(
    ({ path, width }) => `<path d="${path}" stroke-width="${width}" />`,
  );
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`
    <svg viewBox="0 0 ${SIDE} ${SIDE}" style="position: fixed; inset: 0">
      <path d="${tile}" fill="${colors.action}" />
      <g fill="none" stroke="${colors.brand}" stroke-linecap="round" stroke-linejoin="round">
        ${strokes.join('')}
      </g>
    </svg>`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({ path: file, omitBackground: tile !== SQUARE });
}

async function drawAndroid(page: Page): Promise<void> {
  const ink = '@color/brand';
  writeVector('ic_launcher_foreground', { dp: 108, margin: 24, ink });
  writeVector('ic_notification', { dp: 24, margin: -12, ink: colors.onBrand });
  writeVector('launch_mark', { dp: 288, margin: SIDE, ink, hasTile: true });
  // Android 7 has no adaptive icons.
  for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS)) {
    const file = `${ANDROID_RES}/mipmap-${density}/ic_launcher.png`;
    await writePng(page, file, pixels, ROUNDED_SQUARE);
  }
}

/** Draws each image that the set's Contents.json lists. */
async function drawIosSet(
  page: Page,
  set: string,
  tile: string,
): Promise<void> {
  const folder = `${IOS_ASSETS}/${set}`;
  const { images } = JSON.parse(
    readFileSync(`${folder}/Contents.json`, 'utf8'),
  );
  for (const { filename, size, scale } of images) {
    const pixels = (size ? parseFloat(size) : SIDE) * parseFloat(scale);
    await writePng(page, `${folder}/${filename}`, pixels, tile);
  }
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  await drawAndroid(page);
  await drawIosSet(page, 'AppIcon.appiconset', SQUARE);
  await drawIosSet(page, 'LaunchMark.imageset', ROUNDED_SQUARE);
  await browser.close();
}

main();
