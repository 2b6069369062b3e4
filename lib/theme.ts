/** Every colour in the app and its PDFs. Tailwind exposes each as a class, such as `bg-tile`. */
export const colors = {
  primary: '#6b2457',
  'primary-pressed': '#521a42',
  'primary-soft': '#f2e2ee',
  background: '#ffffff',
  foreground: '#231a22',
  tile: '#faf4f8',
  muted: '#f4eff3',
  'muted-foreground': '#675a65',
  border: '#e7dfe5',
  'chip-border': '#cdc1ca',
  input: '#8f7f8b',
  alert: '#a11d2b',
  'alert-surface': '#fdeeee',
  'alert-border': '#f3c9cc',
  caution: '#8a4200',
  'caution-surface': '#fff3e6',
  'caution-border': '#f6d9b8',
  success: '#17633f',
  'success-surface': '#e8f5ee',
  'success-border': '#c3e2d1',
} as const;

export type ColorName = keyof typeof colors;

export const PHOTOTYPE_COLORS = {
  1: '#f8e3d6',
  2: '#efcfb4',
  3: '#dfb08a',
  4: '#bd875c',
  5: '#855432',
  6: '#482b1a',
} as const;

export const FACE_COLORS = {
  skin: '#fdf6f2',
  shade: '#f6e8e1',
  hair: '#dcc5d5',
  lips: '#ecc9cf',
  line: '#8a6a7e',
} as const;

export const fonts = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  display: 'Fraunces-SemiBold',
} as const;

export const GUTTER = 20;

/** Keeps content at a readable width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;
