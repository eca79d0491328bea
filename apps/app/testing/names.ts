import type { ReactTestInstance } from 'react-test-renderer'

function spokenWords(view: ReactTestInstance | string): string {
  if (typeof view === 'string') return view
  const { 'aria-hidden': isHidden, 'aria-label': label, accessibilityLabel } = view.props
  return isHidden ? '' : (label ?? accessibilityLabel ?? view.children.map(spokenWords).join(''))
}

/** What would keep someone with a screen reader, or with large text, from using this view. */
export function barrierOf(view: ReactTestInstance): string | false {
  const { type } = view
  if (typeof type !== 'string') return false
  const { props } = view
  if (props.allowFontScaling === false) return 'Text that does not scale'
  const isPressable = props.onClick && props.accessible
  if (isPressable && !props.role && !props.accessibilityRole) return 'A control without a role'
  return (
    (isPressable || String(type) === 'TextInput') && !spokenWords(view).trim() && 'A control without a name'
  )
}
