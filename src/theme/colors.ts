export type ColorScheme = 'light' | 'dark';

export interface Colors {
  page: string;
  /** Sheets, and other surfaces that must hide what is under them. */
  card: string;
  /** Tapes, tracks and badges. */
  control: string;
  // In the dark theme these three are translucent, so that they stay lighter than a glow behind them.
  pageCard: string;
  pageControl: string;
  cardControl: string;
  hairline: string;
  text: string;
  secondaryText: string;
  /** Text on a surface filled with `text`, such as the main button. */
  invertedText: string;
  accent: string;
  accentText: string;
  accentTint: string;
  /** Text on a surface filled with `accent`. */
  onAccent: string;
  textSelection: string;
  warning: string;
  destructive: string;
  backdrop: string;
}

export const COLORS: Readonly<Record<ColorScheme, Readonly<Colors>>> = {
  dark: {
    page: '#0f0b0a',
    card: '#1c1614',
    control: '#2a211e',
    pageCard: 'rgba(255, 225, 205, 0.055)',
    pageControl: 'rgba(255, 235, 225, 0.09)',
    cardControl: 'rgba(255, 225, 205, 0.1)',
    hairline: '#342825',
    text: '#f7f1ee',
    secondaryText: '#b39c93',
    invertedText: '#17110e',
    accent: '#ff8a2b',
    accentText: '#ff8a2b',
    accentTint: '#3d2210',
    onAccent: '#17110e',
    textSelection: 'rgba(255, 138, 43, 0.35)',
    warning: '#ffc53d',
    destructive: '#ff6b7a',
    backdrop: 'rgba(0, 0, 0, 0.62)',
  },
  light: {
    page: '#f8f4ef',
    card: '#ffffff',
    control: '#ede5dc',
    pageCard: '#ffffff',
    pageControl: '#ffffff',
    cardControl: '#ede5dc',
    hairline: '#e2d8cd',
    text: '#17110e',
    secondaryText: '#6b5c54',
    invertedText: '#f8f4ef',
    accent: '#ff8a2b',
    accentText: '#a84500',
    accentTint: '#fadfc8',
    onAccent: '#17110e',
    textSelection: 'rgba(255, 138, 43, 0.35)',
    warning: '#8a5200',
    destructive: '#c02236',
    backdrop: 'rgba(23, 17, 14, 0.42)',
  },
};
