export const space = {xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32} as const;
export const radius = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  pill: 999,
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;
/** The widest that the app's column gets. */
export const COLUMN = 480;

export const sora = {
  regular: 'Sora-Regular',
  medium: 'Sora-Medium',
  semibold: 'Sora-SemiBold',
  bold: 'Sora-Bold',
} as const;

export const typeScale = {
  display: {fontFamily: sora.bold, fontSize: 28, lineHeight: 36},
  title: {fontFamily: sora.bold, fontSize: 24, lineHeight: 32},
  heading: {fontFamily: sora.semibold, fontSize: 20, lineHeight: 28},
  subheading: {fontFamily: sora.semibold, fontSize: 17, lineHeight: 24},
  body: {fontFamily: sora.regular, fontSize: 16, lineHeight: 24},
  strong: {fontFamily: sora.semibold, fontSize: 15, lineHeight: 22},
  label: {fontFamily: sora.medium, fontSize: 14, lineHeight: 20},
  small: {fontFamily: sora.regular, fontSize: 13, lineHeight: 18},
  smallStrong: {fontFamily: sora.semibold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: sora.regular, fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: sora.semibold, fontSize: 12, lineHeight: 16},
} as const;
export type TypeVariant = keyof typeof typeScale;
