import type { OrderType } from '@dispatch/domain';
import { useWindowDimensions, type ViewStyle } from 'react-native';
// Paper's dark theme can be had only by running all of Paper, which slows every start.
import { DefaultTheme as base, useTheme, type MD3Theme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export type Tone = 'neutral' | 'info' | 'accent' | 'success' | 'warning' | 'danger';

export interface Theme extends MD3Theme {
  /** A fill and the text that goes on it. `text` also reads on a card or the page. */
  tones: Record<Tone, { fill: string; text: string }>;
  /** Hues that no state uses, so that the four types differ at a glance. */
  orderTypes: Record<OrderType, { fill: string; text: string }>;
}

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { control: 8, card: 12 } as const;
export const touch = { least: 44, main: 56 } as const;
export const thumbnail = { width: 92, height: 92 } as const;
export const pageWidth = { form: 760, wide: 1240 } as const;

const accent = { fill: '#05E6F2', text: '#04282B' };

interface Palette {
  dark: boolean;
  page: string;
  card: string;
  raised: string;
  border: string;
  fieldBorder: string;
  text: string;
  quietText: string;
  link: string;
  tones: Theme['tones'];
  orderTypes: Theme['orderTypes'];
}

function themeOf(palette: Palette): Theme {
  const { dark, page, card, raised, tones, orderTypes } = palette;
  const { titleLarge, titleMedium, labelLarge, headlineSmall } = base.fonts;
  return {
    ...base,
    dark,
    tones,
    orderTypes,
    // Paper multiplies this by three for a card and by five for a button.
    roundness: 2,
    fonts: {
      ...base.fonts,
      headlineSmall: { ...headlineSmall, fontWeight: '700' },
      titleLarge: { ...titleLarge, fontWeight: '700' },
      titleMedium: { ...titleMedium, fontWeight: '700', fontSize: 17 },
      labelLarge: { ...labelLarge, fontWeight: '600' },
    },
    colors: {
      ...base.colors,
      // Paper draws text in its primary colour, so on light ground that cannot be the cyan.
      primary: palette.link,
      onPrimary: dark ? accent.text : card,
      primaryContainer: accent.fill,
      onPrimaryContainer: accent.text,
      secondaryContainer: accent.fill,
      onSecondaryContainer: accent.text,
      tertiaryContainer: accent.fill,
      onTertiaryContainer: accent.text,
      background: page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: tones.neutral.fill,
      onSurfaceVariant: palette.quietText,
      surfaceDisabled: `${palette.text}1F`,
      onSurfaceDisabled: `${palette.text}61`,
      inverseSurface: palette.text,
      inverseOnSurface: card,
      outline: palette.fieldBorder,
      outlineVariant: palette.border,
      error: tones.danger.text,
      onError: tones.danger.fill,
      errorContainer: tones.danger.fill,
      onErrorContainer: tones.danger.text,
      backdrop: 'rgba(0, 0, 0, 0.55)',
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: raised,
        level3: card,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const lightTheme = themeOf({
  dark: false,
  page: '#F9F9F9',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  border: '#DCDFE1',
  fieldBorder: '#7C858A',
  text: '#14181A',
  quietText: '#484F53',
  link: '#005259',
  tones: {
    accent,
    neutral: { fill: '#ECEEEF', text: '#363C40' },
    info: { fill: '#DCEAFE', text: '#173E8C' },
    success: { fill: '#D7F5E1', text: '#0B5128' },
    warning: { fill: '#FEF0C3', text: '#673C00' },
    danger: { fill: '#FDE3E1', text: '#8F1710' },
  },
  orderTypes: {
    delivery: { fill: '#E9E0FD', text: '#43208F' },
    exchange: { fill: '#FFE2CF', text: '#722B00' },
    pickup: { fill: '#2F3A40', text: '#FFFFFF' },
    empty_return: { fill: '#FBDDF0', text: '#7D1457' },
  },
});

export const darkTheme = themeOf({
  dark: true,
  page: '#121212',
  card: '#1E1E1E',
  raised: '#2A2C2D',
  border: '#383B3D',
  fieldBorder: '#868E93',
  text: '#F2F4F5',
  quietText: '#B9C0C4',
  link: accent.fill,
  tones: {
    accent,
    neutral: { fill: '#303335', text: '#DDE1E3' },
    info: { fill: '#172F5C', text: '#BCD6FF' },
    success: { fill: '#11381F', text: '#9BE8B4' },
    warning: { fill: '#42300A', text: '#FFD979' },
    danger: { fill: '#4A1714', text: '#FFBDB7' },
  },
  orderTypes: {
    delivery: { fill: '#38246B', text: '#DCCCFF' },
    exchange: { fill: '#54290C', text: '#FFCDA8' },
    pickup: { fill: '#D5DDE1', text: '#14181A' },
    empty_return: { fill: '#551640', text: '#FFC2E8' },
  },
});

export function useAppTheme(): Theme {
  return useTheme<Theme>();
}

/** Keeps a layer's content clear of the system's bars. A SafeAreaView finds no insets in a Modal. */
export function useSafePadding(): ViewStyle {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}

/** Whether there is room for two columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= pageWidth.form;
}

/** Whether there is room for a record's cells in one row, which an upright tablet lacks. */
export function useFitsTable(): boolean {
  return useWindowDimensions().width >= 1000;
}
