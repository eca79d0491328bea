import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Inline, Stack } from './stack'
import { useColors } from './tokens'

/** The ground on which a document lies. A message, such as a spinner or a form, covers it. */
export function Stage({ message, children }: { message?: ReactNode; children?: ReactNode }): ReactElement {
  const backgroundColor = useColors().sunken
  return (
    <View style={{ flex: 1, overflow: 'hidden', backgroundColor }}>
      {children}
      {message ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[StyleSheet.absoluteFill, { backgroundColor }]}
          contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16 }}
        >
          <Stack style={{ width: '100%', maxWidth: 400 }}>{message}</Stack>
        </ScrollView>
      ) : null}
    </View>
  )
}

/** The controls under a stage. */
export function StageBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Inline
      wrap
      gap={0}
      justify="center"
      padding={4}
      style={{ borderTopWidth: 1, borderColor: useColors().divider }}
    >
      {children}
    </Inline>
  )
}
