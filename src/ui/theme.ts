import { createContext, use } from 'react';

import type { Tint } from '@/domain/appearance';

/** green, yellow and red also mean success, warning and danger. */
export type Tone = Tint | 'neutral';

export const LIGHT_THEME = {
  isDark: false,
  background: '#F6F6F3',
  surface: '#FFFFFF',
  fill: '#ECEDE9',
  text: '#1B1D1C',
  secondaryText: '#5C625F',
  primary: '#0B6E4F',
  onPrimary: '#FFFFFF',
  mutedPrimary: '#BFE3D2',
  inputBorder: '#838985',
  invitation: '#FFD25E',
  onInvitation: '#1B1D1C',
  backdrop: '#0000007A',
  tones: {
    neutral: { text: '#5C625F', fill: '#ECEDE9' },
    green: { text: '#0B6E4F', fill: '#E1F3EA' },
    yellow: { text: '#7A4B00', fill: '#FFF1CC' },
    red: { text: '#B3261E', fill: '#FDE7E4' },
    blue: { text: '#1F5A9E', fill: '#E3EEFB' },
    purple: { text: '#74409A', fill: '#F1E8F9' },
  } satisfies Record<Tone, object>,
};

export type Theme = typeof LIGHT_THEME;

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#121413',
  surface: '#1C1F1D',
  fill: '#282C29',
  text: '#F1F2EF',
  secondaryText: '#A8AFAB',
  primary: '#5FD3A4',
  onPrimary: '#06281C',
  mutedPrimary: '#25503F',
  inputBorder: '#747B77',
  invitation: '#F5C451',
  onInvitation: '#1B1D1C',
  backdrop: '#000000B8',
  tones: {
    neutral: { text: '#A8AFAB', fill: '#282C29' },
    green: { text: '#5FD3A4', fill: '#12332A' },
    yellow: { text: '#F5C451', fill: '#3A2C0C' },
    red: { text: '#FF9C92', fill: '#44191A' },
    blue: { text: '#9CC4F5', fill: '#16293F' },
    purple: { text: '#D3B0EE', fill: '#2F2040' },
  },
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
