import { Buffer } from 'node:buffer'
import { createElement, type ReactElement, useEffect, useEffectEvent } from 'react'
import type { PdfProps, Source } from 'react-native-pdf'
import { replacePackage } from '../replace'
import { readFile } from './expo-file-system'

/** Reads a local file and counts its pages, without drawing them. Any password opens a locked one. */
function Pdf({ source, password, onLoadComplete, onError }: PdfProps): ReactElement {
  const { uri = '' } = source as Source
  const load = useEffectEvent((path: string, hasPassword: boolean) => {
    const content = Buffer.from(readFile(path) ?? []).toString('latin1')
    const pages = content.match(/\/Type\s*\/Page\b/g)?.length
    if (content.includes('/Encrypt') && !hasPassword)
      onError?.(new Error('Password required or incorrect password.'))
    else if (!pages) onError?.(new Error(`Load pdf failed. path=${path}`))
    else onLoadComplete?.(pages, path, { width: 595, height: 842 })
  })
  useEffect(() => load(uri, Boolean(password)), [uri, password])
  return createElement('View')
}

replacePackage<{ default: typeof Pdf }>('react-native-pdf', () => ({ default: Pdf }))
