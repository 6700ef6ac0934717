export type Hue =
  | 'pink'
  | 'teal'
  | 'purple'
  | 'blue'
  | 'green'
  | 'orchid'
  | 'amber'
  | 'yellow'
  | 'red';

/** Everything one hue is used for. Each ground names the text that reads on it. */
type Shades = {
  /** Emoji tiles, stripes and bars. Takes `INK`. */
  bright: string;
  header: string;
  onHeader: string;
  /** Round buttons and pills that sit on the header. */
  headerPill: string;
  /** Buttons and selected chips. */
  fill: string;
  onFill: string;
  /** Colored text and icons on the page or a card. */
  text: string;
  /** A pastel wash that takes the theme's own text. */
  tint: string;
};

export const INK = '#171923';
export const WHITE = '#FFFFFF';

type Swatch = {bright: string; deep: string; pastel: string; dusk: string};

const SWATCHES: Record<Hue, Swatch> = {
  pink: {
    bright: '#FF6B9A',
    deep: '#CD1750',
    pastel: '#FFE4EC',
    dusk: '#442A3B',
  },
  teal: {
    bright: '#4ECDC4',
    deep: '#227A74',
    pastel: '#D9F5F2',
    dusk: '#1F4045',
  },
  purple: {
    bright: '#9F82D1',
    deep: '#7E57C2',
    pastel: '#ECE6F7',
    dusk: '#352F52',
  },
  blue: {
    bright: '#4DABF7',
    deep: '#146BB2',
    pastel: '#DBEAFE',
    dusk: '#213A57',
  },
  green: {
    bright: '#51CF66',
    deep: '#227D32',
    pastel: '#D1FAE5',
    dusk: '#1F4034',
  },
  orchid: {
    bright: '#BF74CC',
    deep: '#9E3FAE',
    pastel: '#F3E2F6',
    dusk: '#402D4D',
  },
  amber: {
    bright: '#FFB74D',
    deep: '#9A6211',
    pastel: '#FEF3C7',
    dusk: '#453826',
  },
  yellow: {
    bright: '#FFD43B',
    deep: '#896E0F',
    pastel: '#FFF6CC',
    dusk: '#423D22',
  },
  red: {bright: '#EA6666', deep: '#DE1E1E', pastel: '#FFF0F0', dusk: '#472A31'},
};

function shadesOf(hue: Hue, dark: boolean): Shades {
  const {bright, deep, pastel, dusk} = SWATCHES[hue];
  // Deep amber and yellow turn to mud over a large area.
  const brightHeader = hue === 'amber' || hue === 'yellow';
  const brightFill = dark || brightHeader;
  return {
    bright,
    header: brightHeader ? bright : deep,
    onHeader: brightHeader ? INK : WHITE,
    headerPill: brightHeader ? '#FFFFFF66' : '#00000033',
    fill: brightFill ? bright : deep,
    onFill: brightFill ? INK : WHITE,
    text: dark ? bright : deep,
    tint: dark ? dusk : pastel,
  };
}

const huesFor = (dark: boolean) =>
  Object.fromEntries(
    Object.keys(SWATCHES).map(hue => [hue, shadesOf(hue as Hue, dark)]),
  ) as Record<Hue, Shades>;

export const LIGHT = {
  dark: false,
  page: '#F8F9FA',
  card: WHITE,
  field: '#F7FAFC',
  track: '#EDF2F7',
  raised: WHITE,
  line: '#E2E8F0',
  inputBorder: '#718096',
  text: '#2D3748',
  muted: '#5C697D',
  scrim: '#17192399',
  cardShadow: '0 2px 8px #0000000F',
  hues: huesFor(false),
};

export type Theme = typeof LIGHT;

export const DARK: Theme = {
  dark: true,
  page: INK,
  card: '#232936',
  field: '#1B202C',
  track: INK,
  raised: '#3A4457',
  line: '#3A4457',
  inputBorder: '#718096',
  text: '#F7FAFC',
  muted: '#A0AEC0',
  scrim: '#000000B3',
  cardShadow: '0 2px 8px #00000033',
  hues: huesFor(true),
};
