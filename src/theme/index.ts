import type { TextStyle } from 'react-native';

export const colors = {
  text: '#0d2647',
  secondaryText: '#475569',
  placeholder: '#64748b',
  onBrand: '#ffffff',
  onBrandMuted: '#cbd5e1',
  onBrandVeil: 'rgba(255, 255, 255, 0.15)',

  brand: '#0d2647',
  brandLight: '#1a3a63',
  brandDeep: '#081a33',
  brandWash: '#e6ecf3',

  action: '#f5a623',
  actionSoft: '#ffe0a3',
  actionWash: '#fff7e0',
  actionText: '#8a5a00',

  danger: '#dc2626',
  dangerWash: '#fff1f2',
  dangerText: '#b91c1c',

  success: '#16a34a',
  successWash: '#dcfce7',
  successText: '#166534',

  page: '#f5f7fa',
  surface: '#ffffff',
  hairline: '#eef2f7',
  outline: '#7c8ba1',
  scrim: 'rgba(8, 26, 51, 0.6)',

  plate: '#ffcc00',
  plateInk: '#111111',
} as const;
export type ColorName = keyof typeof colors;

/** Dark ink on a soft fill, for tags, icon squares and banners. */
export const tones = {
  neutral: { fill: 'brandWash', ink: 'text' },
  attention: { fill: 'actionWash', ink: 'actionText' },
  danger: { fill: 'dangerWash', ink: 'dangerText' },
  success: { fill: 'successWash', ink: 'successText' },
} as const;
export type ToneName = keyof typeof tones;

/** One family a weight: Android ignores `fontWeight` on a bundled font. */
export const typefaces = {
  regular: 'PlusJakartaSans-Regular',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const textStyles = {
  display: { fontFamily: typefaces.extraBold, fontSize: 34, lineHeight: 44 },
  headline: { fontFamily: typefaces.extraBold, fontSize: 24, lineHeight: 31 },
  figure: { fontFamily: typefaces.extraBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: typefaces.bold, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: typefaces.extraBold, fontSize: 15, lineHeight: 21 },
  input: { fontFamily: typefaces.semiBold, fontSize: 15 },
  body: { fontFamily: typefaces.regular, fontSize: 14, lineHeight: 21 },
  strong: { fontFamily: typefaces.bold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: typefaces.semiBold, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: typefaces.extraBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

export const corners = {
  input: 10,
  button: 13,
  card: 15,
  hero: 18,
  sheet: 30,
  round: 999,
} as const;

export const gaps = {
  tiny: 4,
  small: 8,
  cards: 12,
  gutter: 16,
  sections: 18,
} as const;

export const sizes = { target: 48, button: 52, icon: 20, disc: 44 } as const;

export const depths = {
  faint: { boxShadow: '0 1px 3px rgba(13, 38, 71, 0.07)' },
  raised: { boxShadow: '0 8px 24px rgba(13, 38, 71, 0.14)' },
} as const;
