export const colors = {
  background: '#1F2A2C',
  surface: '#2C3839',
  inset: '#232F31',
  /** The pack ring's track and the selected tab's marker. */
  recess: '#1A2325',
  divider: '#566365',
  subtleBorder: '#3F4C4E',
  inputBorder: '#7B8E92',
  scrim: 'rgba(8, 13, 14, 0.72)',
  shadow: 'rgba(0, 0, 0, 0.35)',

  text: '#E4D5C5',
  secondaryText: '#A3B3B6',
  textOnFill: '#0F2E2B',

  primary: '#7FC7C3',
  warning: '#EBC27E',
  error: '#F2B9A8',

  pearlHighlight: '#FFF9F0',
  pearlShade: '#BBA690',
  brandGradientStart: '#1F3B45',
} as const;

export const tabColors = {
  today: '#E2D19C',
  calendar: '#ACB9F6',
  journal: '#93D6EC',
  pill: '#DE9CE2',
  settings: '#BFBFBF',
} as const;

export const categoryColors = {
  flow: '#F2A3A8',
  mood: '#E2D19C',
  body: '#9CE2BF',
  sex: '#DE9CE2',
  conditions: '#ACB9F6',
  note: '#F4B990',
} as const;
