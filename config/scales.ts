/**
 * One family per weight, named as its file is: with `fontWeight` set, Android
 * falls back to the system font.
 */
export const FONTS = {
  heading: 'Baloo2-Bold',
  body: 'Quicksand-Medium',
  bold: 'Quicksand-Bold',
};

export const TYPE = {
  step: {fontFamily: FONTS.heading, fontSize: 30, lineHeight: 39},
  title: {fontFamily: FONTS.heading, fontSize: 28, lineHeight: 36},
  value: {fontFamily: FONTS.heading, fontSize: 24, lineHeight: 32},
  section: {fontFamily: FONTS.heading, fontSize: 21, lineHeight: 28},
  heading: {fontFamily: FONTS.heading, fontSize: 18, lineHeight: 25},
  card: {fontFamily: FONTS.heading, fontSize: 17, lineHeight: 23},
  lead: {fontFamily: FONTS.body, fontSize: 20, lineHeight: 28},
  body: {fontFamily: FONTS.body, fontSize: 16, lineHeight: 23},
  strong: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 23},
  label: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20},
  detail: {fontFamily: FONTS.body, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 17},
};

export const SPACE = {xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32};

export const RADIUS = {
  control: 12,
  tile: 15,
  card: 16,
  section: 20,
  header: 30,
  round: 999,
};

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

/** The widest that a form or a column of reading grows on a tablet. */
export const COLUMN_WIDTH = 640;

/** How far text grows in the pinned header and tab bar, which must leave room for the page. */
export const PINNED_TEXT_SCALE = 1.3;
