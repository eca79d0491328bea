import { screen } from '@testing-library/react-native'
import type { ReactTestInstance } from 'react-test-renderer'
import { barrierOf } from './names'
import { PLATFORM } from './replace'
import { system } from './replaced/react-native'

const measured = new WeakSet<object>()

/** Jest computes no layout. Some views wait for their size before they draw, so each is told the window's, once. */
export function layOut(views: ReactTestInstance[]): void {
  const { width, height } = system.window
  for (const view of views.filter((each) => typeof each.type === 'string' && each.props.onLayout)) {
    if (measured.has(view)) continue
    measured.add(view)
    view.props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width, height } } })
    view.props.onContentSizeChange?.(width, height)
  }
}

function enclosing(view: ReactTestInstance | null, type: string): ReactTestInstance | null {
  return !view || String(view.type) === type ? view : enclosing(view.parent, type)
}

/** A walk through the tree is slow, so the checks share one. */
export const allViews = (): ReactTestInstance[] => screen.UNSAFE_root.findAll(() => true)

export const openModals = (views = allViews()): ReactTestInstance[] =>
  views.filter(({ type }) => typeof type === 'string' && String(type) === 'Modal')

/** Fails the test for what a browser and the test renderer draw, and a phone does not draw or say. */
export function checkViews(views: ReactTestInstance[]): void {
  for (const view of views.filter(({ children }) => children.some((child) => typeof child === 'string'))) {
    if (!enclosing(view, 'Text')) console.error(`Text outside a <Text>: ${view.children.join('')}`)
  }
  for (const view of views.filter((each) => barrierOf(each) !== false))
    console.error(`${barrierOf(view)}, among: ${Object.keys(view.props).join(', ')}`)
  const presenters = openModals(views).map(({ parent }) => enclosing(parent, 'Modal'))
  if (PLATFORM === 'ios' && new Set(presenters).size < presenters.length)
    console.error('iOS shows a second Modal only if it is inside the first.')
}
