const brandColors = {
  brand: '#0870B4',
  /** A darker blue for controls on `brand`. */
  brandInset: '#06588E',
  onBrand: '#FFFFFF',
  onBrandMuted: '#E6F4FD',
  /** Fills that carry `onBrand` text in both themes. */
  dangerFill: '#B3261E',
  neutralFill: '#16324A',
  scrim: 'rgba(3, 10, 18, 0.6)',
  /** Text on `TEMPERATURE_TINTS`. */
  onTint: '#0B2236',
};

export const lightColors = {
  ...brandColors,
  background: '#FFFFFF',
  raised: '#FFFFFF',
  surface: '#EFF5FA',
  divider: '#DCE6EE',
  outline: '#76899A',
  text: '#0F1E2B',
  textMuted: '#506475',
  accent: '#0768A8',
  accentSurface: '#E1F0FA',
  danger: '#B3261E',
  dangerSurface: '#FCEBE9',
  warning: '#774B00',
  warningSurface: '#FFF3D9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#0A1118',
  raised: '#111C27',
  surface: '#172533',
  divider: '#243545',
  outline: '#6C8194',
  text: '#EDF4F9',
  textMuted: '#9FB2C2',
  accent: '#6CC8F7',
  accentSurface: '#12304A',
  danger: '#FF9D94',
  dangerSurface: '#3B1715',
  warning: '#F7CB72',
  warningSurface: '#33270D',
};

/** Stops of the temperature tile's tint, from ice blue to warm. */
export const TEMPERATURE_TINTS = [
  {tempC: -2, color: '#7FC4F5'},
  {tempC: 4, color: '#ADDCF8'},
  {tempC: 10, color: '#BFEBE6'},
  {tempC: 16, color: '#F6E9B0'},
  {tempC: 23, color: '#FFBE8F'},
];
