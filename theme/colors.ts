import { useColorScheme } from 'react-native';

export const lightColors = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  border: '#E3E8F2',
  controlBorder: '#8490AB',
  text: '#1C1F37',
  textMuted: '#5D6377',
  header: '#081A51',
  headerSurface: '#213263',
  headerTrack: '#34447A',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B4C2EA',
  onHeaderLink: '#8FC3FF',
  primary: '#0666D9',
  onPrimary: '#FFFFFF',
  primarySurface: '#E6F0FF',
  success: '#0B7A4B',
  successSurface: '#DDF8EA',
  warning: '#8A5300',
  warningSurface: '#FFF1D6',
  danger: '#C0223B',
  dangerSurface: '#FFE6EA',
  accent: '#5B3FD0',
  accentSurface: '#EEEAFF',
  progress: '#30DA88',
  onProgress: '#06331F',
  streak: '#FFB13D',
  backdrop: '#04091C99',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A color that has a tinted background, named `${tone}Surface`. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'accent';

export const darkColors: Colors = {
  ...lightColors,
  background: '#0A1024',
  surface: '#151D38',
  border: '#27314F',
  text: '#F1F4FC',
  textMuted: '#A3ACC6',
  header: '#101F55',
  headerSurface: '#283566',
  primary: '#6CB0FF',
  onPrimary: '#06143F',
  primarySurface: '#162C55',
  success: '#5BE3A3',
  successSurface: '#10352B',
  warning: '#FFC964',
  warningSurface: '#3A2C10',
  danger: '#FF8E9E',
  dangerSurface: '#421A26',
  accent: '#B7A6FF',
  accentSurface: '#2A2358',
  backdrop: '#000000B3',
};

export function useIsDarkMode(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkMode() ? darkColors : lightColors;
}
