export type ColorScheme = 'light' | 'dark';

export interface Colors {
  page: string;
  /** Cards, sheets and inputs. */
  card: string;
  /** A control on a card or a sheet. */
  control: string;
  /** A control directly on the page, where the glow shows through. */
  pageControl: string;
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
    pageControl: 'rgba(255, 235, 225, 0.09)',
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
    pageControl: '#ffffff',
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
