import { createContext, useContext } from 'react'
import { Appearance } from 'react-native'
import { createStore, useStore } from '@/platform/store'

const LIGHT = {
  canvas: '#F5F7F7',
  surface: '#FFFFFF',
  sunken: '#EAEFEF',
  text: '#14262B',
  muted: '#4A5E64',
  divider: '#DCE3E4',
  border: '#708489',
  primary: '#0A6468',
  primaryPressed: '#074E52',
  primarySoft: '#E0F1F0',
  onPrimary: '#FFFFFF',
  danger: '#B02318',
  dangerSoft: '#FDECEA',
  onDanger: '#FFFFFF',
  warning: '#855200',
  warningSoft: '#FDF2D9',
  success: '#1B6B3A',
  successSoft: '#E3F4E8',
  info: '#1F56A8',
  infoSoft: '#E7EFFB',
  mutedSoft: '#EAEFEF',
  scrim: 'rgba(13, 22, 24, 0.55)',
}

export type Colors = typeof LIGHT

const DARK: Colors = {
  canvas: '#0D1618',
  surface: '#152124',
  sunken: '#1E2D31',
  text: '#E9F0F0',
  muted: '#A5B6B9',
  divider: '#2A3B3F',
  border: '#72888D',
  primary: '#62CBC6',
  primaryPressed: '#8ADBD7',
  primarySoft: '#123638',
  onPrimary: '#052B2C',
  danger: '#FF9D92',
  dangerSoft: '#3E1C19',
  onDanger: '#3A0A05',
  warning: '#F0C062',
  warningSoft: '#382B0E',
  success: '#7FD69B',
  successSoft: '#14321F',
  info: '#9CC0FA',
  infoSoft: '#172B49',
  mutedSoft: '#1E2D31',
  scrim: 'rgba(0, 0, 0, 0.7)',
}

/** A colour with a meaning. It always comes with an icon and a word. */
export type Tone = 'primary' | 'danger' | 'warning' | 'success' | 'info' | 'muted'

/** `<ForcedTheme value="dark">` holds what is inside it to one theme, whatever the device prefers. */
export const ForcedTheme = createContext<'light' | 'dark' | null>(null)

/** One subscription for all: the web's own hook misses a change that falls between a render and its effect. */
const deviceScheme = createStore(Appearance.getColorScheme())
Appearance.addChangeListener(({ colorScheme }) => deviceScheme.set(colorScheme))

export function useColors(): Colors {
  const preferred = useStore(deviceScheme)
  return (useContext(ForcedTheme) ?? preferred) === 'dark' ? DARK : LIGHT
}

export type Space = 0 | 4 | 8 | 12 | 16 | 24 | 32 | 48
export const RADIUS = { control: 8, card: 12 }
export const TOUCH_TARGET = 48
export const ROW_HEIGHT = 64

export const TYPE = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const
