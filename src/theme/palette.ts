/** Every text colour keeps a contrast of 4.5 on the grounds that it is used on. */
export const lightPalette = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  sunken: '#F3F4F6',
  pale: '#E1FFD1',
  tint: '#F0FDF4',
  sage: '#A7F3D0',
  /** The ground of appointments and calendar events. */
  appointment: '#EEF3FA',
  /** For lines and marks only: too light for text. */
  accent: '#2C9B28',
  /** A chart's bars that do not lead. */
  softGreen: '#9CD39F',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  hero: '#2E7D32',
  heroArt: '#6FBF8A',
  forest: '#135719',
  onHero: '#FFFFFF',
  heading: '#29476F',
  text: '#242424',
  label: '#464646',
  muted: '#636A77',
  border: '#E5E7EB',
  outline: '#C4C9D2',
  error: '#D12020',
  errorTint: '#FEF2F2',
  warning: '#A34B08',
  warningTint: '#FEF3C7',
  warningFill: '#F59E0B',
  inverse: '#1F2A23',
  onInverse: '#FFFFFF',
  inverseAction: '#A7F3D0',
  scrim: 'rgba(8, 20, 12, 0.5)',
  shadow: 'rgba(16, 40, 20, 0.14)',
  clear: 'transparent',
};

export type Palette = typeof lightPalette;
export type Tone = keyof Palette;

export const darkPalette: Palette = {
  background: '#0E1511',
  surface: '#18221C',
  sunken: '#202C25',
  pale: '#1D3521',
  tint: '#14261A',
  sage: '#2B5B43',
  appointment: '#1A2632',
  accent: '#55B85A',
  softGreen: '#3A6B3F',
  primary: '#7BD67F',
  onPrimary: '#08210C',
  hero: '#17461C',
  heroArt: '#2F7443',
  forest: '#0B2A0F',
  onHero: '#FFFFFF',
  heading: '#C5D8F2',
  text: '#ECF1ED',
  label: '#CFD8D2',
  muted: '#A3AFA8',
  border: '#2A372F',
  outline: '#4A5A50',
  error: '#FF8F8F',
  errorTint: '#38191A',
  warning: '#FBBF5B',
  warningTint: '#38290F',
  warningFill: '#F59E0B',
  inverse: '#E4EEE6',
  onInverse: '#14201A',
  inverseAction: '#135719',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  clear: 'transparent',
};

/** The colours that a project can take. Each carries `ON_PROJECT` text. */
export const PROJECT_COLORS = {
  blue: '#2563EB',
  orange: '#C2570C',
  violet: '#7C3AED',
  teal: '#0F766E',
  pink: '#DB2777',
  olive: '#4D7C0F',
  red: '#DC2626',
  slate: '#64748B',
} as const;
export const NO_PROJECT_COLOR = lightPalette.muted;
export const ON_PROJECT = '#FFFFFF';
