export const fonts = {
  regular: 'Nunito-Regular',
  semiBold: 'Nunito-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.regular, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.semiBold, fontSize: 26, lineHeight: 33 },
  headingLarge: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof typography;

/** Caps the text size where it cannot scroll or wrap: pinned titles, the tab bar and grid cells. */
export const FIXED_LAYOUT_MAX_FONT_SCALE = 1.3;
