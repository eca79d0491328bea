import type { ReactElement } from 'react'
import { Button, IconButton } from './button'
import type { Glyph } from './icon'
import { useWidth } from './width'

/** An action of a page's header: an icon, with its words where there is room. */
export function HeaderButton(props: { icon: Glyph; label: string; onPress(): void }): ReactElement {
  return useWidth() === 'sidebar' ? <Button look="quiet" {...props} /> : <IconButton {...props} />
}
