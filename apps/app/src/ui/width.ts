import { useWindowDimensions } from 'react-native'

/** Tabs at the bottom; a rail beside list and detail; a sidebar beside them. */
export type Width = 'phone' | 'rail' | 'sidebar'

export function useWidth(): Width {
  const { width } = useWindowDimensions()
  if (width < 768) return 'phone'
  return width <= 1100 ? 'rail' : 'sidebar'
}
