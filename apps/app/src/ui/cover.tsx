import { createContext, type ReactNode, useContext } from 'react'
import { StyleSheet, View } from 'react-native'
import { Underlay } from './layer'

/** What hides the app at this moment, such as its lock. Undefined in a browser, where nothing ever does. */
export const CoverContext = createContext<ReactNode>(undefined)

/** Goes around the app, and inside each native modal, which is drawn above anything in the app. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  const cover = useContext(CoverContext)
  if (cover === undefined) return children
  return (
    <>
      <Underlay isShown={!cover}>{children}</Underlay>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  )
}
