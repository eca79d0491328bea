import type { Colors } from './tokens'

export interface Look {
  ink: keyof Colors
  fill?: keyof Colors
  /** The fill while it is pressed or pointed at. */
  active: keyof Colors
  edge?: keyof Colors
}

/** A pane has at most one `filled` button. */
export const BUTTON_LOOKS = {
  filled: { ink: 'onPrimary', fill: 'primary', active: 'primaryPressed' },
  outline: { ink: 'text', active: 'sunken', edge: 'border' },
  quiet: { ink: 'primary', active: 'primarySoft' },
  danger: { ink: 'onDanger', fill: 'danger', active: 'danger' },
} satisfies Record<string, Look>
