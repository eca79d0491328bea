import type { ReactElement, Ref } from 'react'
import type { MomentInputProps } from './moment-input'

export function MomentInput(props: MomentInputProps): ReactElement {
  const { kind, label, value, onChange, isWrong, ink, box, ref } = props
  return (
    <input
      ref={ref as Ref<HTMLInputElement>}
      type={kind}
      aria-label={label}
      aria-invalid={isWrong}
      value={value}
      // Without a last date, browsers take six figures for the year.
      max={kind === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...ink,
        ...box,
        appearance: 'none',
        boxSizing: 'border-box',
        width: '100%',
        padding: '0 12px',
        borderWidth: 1,
        borderStyle: 'solid',
      }}
    />
  )
}
