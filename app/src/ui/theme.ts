import { createContext, use } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

import { fontFamilies } from '../device/fonts';
import { systemEnlargesText, useSystemTextScale } from '../device/text-size';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };
export type Space = keyof typeof space;

export const radius = { section: 8, pill: 999 };

export const TOUCH_TARGET = 44;
export const LARGEST_TEXT_SCALE = 2;
const WIDE_FROM = 900;

const { regular, semibold } = fontFamilies;

export const typography = {
  display: { fontFamily: semibold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: semibold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: semibold, fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  micro: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
};

const light = {
  ground: '#F0F5F6',
  surface: '#FFFFFF',
  deep: '#063B4D',
  line: '#DCE6E9',
  outline: '#738B95',
  hover: '#0C27310D',
  ink: '#0C2731',
  muted: '#4A626C',
  mutedSoft: '#E3EBEE',
  accent: '#00617A',
  accentSoft: '#DCEEF3',
  onAccent: '#FFFFFF',
  positive: '#17683F',
  positiveSoft: '#DFF2E6',
  warning: '#7F5000',
  warningSoft: '#FCEFD2',
  danger: '#B0261E',
  dangerSoft: '#FCE6E3',
};

type Colors = typeof light;

const dark: Colors = {
  ground: '#07151B',
  surface: '#10242D',
  deep: '#0B4256',
  line: '#223C47',
  outline: '#64838F',
  hover: '#FFFFFF0F',
  ink: '#E8F1F4',
  muted: '#9DB4BD',
  mutedSoft: '#1D353F',
  accent: '#6FD0E6',
  accentSoft: '#133A48',
  onAccent: '#04222B',
  positive: '#7FD9A5',
  positiveSoft: '#12382A',
  warning: '#F2C46B',
  warningSoft: '#3B2F12',
  danger: '#FFAAA0',
  dangerSoft: '#46211F',
};

/** The deep panel is dark in both themes. */
const onDeep: Colors = {
  ...dark,
  ink: '#FFFFFF',
  muted: '#BBD8E2',
  mutedSoft: '#275B6D',
  line: '#275B6D',
  accent: '#8BDFF2',
  accentSoft: '#1B5468',
  // A tinted ground turns muddy on petrol.
  positiveSoft: '#052C3A',
  warningSoft: '#052C3A',
  dangerSoft: '#052C3A',
};

/** The colours that carry a meaning. Each has a soft twin for backgrounds. */
export type Mood = 'muted' | 'accent' | 'positive' | 'warning' | 'danger';
export type Tone = Mood | 'ink' | 'onAccent';

// Read once and then listened to. Asking at each render, as `useColorScheme` does on the web,
// can make Chromium skip the event, and leave half a screen in the old theme.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

export function useTheme(): 'light' | 'dark' {
  return useAppearance(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'));
}

export const OnDeepPanel = createContext(false);

export function useColors(): Colors {
  const isDark = useTheme() === 'dark';
  if (use(OnDeepPanel)) return onDeep;
  return isDark ? dark : light;
}

/** A chart's series, in order. Neighbours differ in lightness as well as in hue. */
const seriesColors = {
  light: ['#00617A', '#D9730D', '#5B3F9E', '#3F9C6B', '#9C2B5A', '#738B95'],
  dark: ['#6FD0E6', '#E8833A', '#C9B8F5', '#3F9C6B', '#F5A9C8', '#64838F'],
};

export function useSeriesColors(): string[] {
  return seriesColors[useTheme()];
}

/** How many times its usual size text is drawn, by the user's choice. */
export function useTextScale(): number {
  return Math.min(useSystemTextScale(), LARGEST_TEXT_SCALE);
}

export function useTypography(variant: keyof typeof typography, largestScale = LARGEST_TEXT_SCALE) {
  const wanted = Math.min(useSystemTextScale(), largestScale);
  const scale = systemEnlargesText ? 1 : wanted;
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/** The width to choose a layout by: for text of twice the size, a window is half as wide. */
export function useWidthForText(): number {
  return useWindowDimensions().width / Math.max(1, useTextScale());
}

/** Whether the window has room for the desktop layout. */
export function useIsWide(): boolean {
  return useWidthForText() >= WIDE_FROM;
}
