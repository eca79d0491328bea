import { UNREACHABLE } from '@telemed/client/result'
import type { DocumentSummary } from '@telemed/contract/documents'
import { type ReactElement, type ReactNode, useCallback, useState } from 'react'
import { client } from '@/data/client'
import { useOpening } from '@/data/read'
import { useLoading } from '@/data/use-loading'
import { PdfView } from '@/platform/files/pdf-view'
import { Button } from '@/ui/button'
import { TextField } from '@/ui/field'
import { defineTexts } from '@/ui/language'
import { Notice } from '@/ui/notice'
import { Panel } from '@/ui/section'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { download } from '../download'
import { Controls } from './controls'
import { FITTED, PDF_ZOOM, zoomed } from './framing'

const useTexts = defineTexts({
  page: [(page: number) => `Page ${page}`, (page: number) => `Page ${page}`],
  position: [
    (page: number, pages: number) => `Page ${page} of ${pages}`,
    (page: number, pages: number) => `Page ${page} sur ${pages}`,
  ],
  damaged: ['This PDF cannot be shown', 'Ce PDF ne peut pas être affiché'],
  damagedHelp: [
    'It may be damaged. Ask for a new copy, or export it to try another program.',
    'Il est peut-être endommagé. Demandez-en une autre copie, ou exportez-le pour essayer un autre logiciel.',
  ],
  locked: ['This PDF is locked', 'Ce PDF est protégé'],
  lockedHelp: [
    'Enter the password that its author gave it. It stays on this device.',
    'Saisissez le mot de passe choisi par son auteur. Il ne quitte pas cet appareil.',
  ],
  password: ['Password of the PDF', 'Mot de passe du PDF'],
  wrong: ['This password does not open the PDF.', 'Ce mot de passe n’ouvre pas le PDF.'],
  open: ['Open', 'Ouvrir'],
})

export function PdfViewer({ document }: { document: DocumentSummary }): ReactElement {
  const texts = useTexts()
  const documentId = document.id
  const opening = useOpening(documentId)
  const content = useLoading(
    useCallback(() => download(client.documents.content({ documentId, opening })), [documentId, opening]),
  )
  const [framing, setFraming] = useState(FITTED)
  const [password, setPassword] = useState('')
  const [problem, setProblem] = useState<'locked' | 'damaged' | 'unreachable' | null>(null)
  const [position, setPosition] = useState<string>()

  function tryWith(typed: string): void {
    setPassword(typed)
    setProblem(null)
  }

  function message(): ReactNode {
    if (problem === 'locked') return <PasswordForm wasWrong={password !== ''} onSubmit={tryWith} />
    if (problem === 'damaged') return <Notice tone="danger" title={texts.damaged} text={texts.damagedHelp} />
    if (problem)
      return <Loaded reading={{ value: undefined, failure: UNREACHABLE, retry: () => tryWith(password) }} />
    return !position && <Loaded reading={{ ...content, value: undefined }} />
  }

  return (
    <Controls
      zoom={framing.zoom}
      range={PDF_ZOOM}
      onChange={setFraming}
      position={position}
      message={message()}
    >
      {content.value && !problem && (
        <PdfView
          bytes={content.value}
          password={password}
          label={document.name}
          pageLabel={texts.page}
          zoom={framing.zoom}
          zoomRange={PDF_ZOOM}
          turns={framing.turns}
          onZoom={(factor) => setFraming((current) => zoomed(current, PDF_ZOOM, factor))}
          onPage={(page, pages) => setPosition(texts.position(page, pages))}
          onProblem={setProblem}
        />
      )}
    </Controls>
  )
}

function PasswordForm({
  wasWrong,
  onSubmit,
}: {
  wasWrong: boolean
  onSubmit(password: string): void
}): ReactElement {
  const texts = useTexts()
  const [typed, setTyped] = useState('')
  return (
    <Panel>
      <Text size="subheading" level={2}>
        {texts.locked}
      </Text>
      {wasWrong && <Notice tone="danger" text={texts.wrong} />}
      <TextField
        isSecret
        autoFocus
        autoComplete="off"
        label={texts.password}
        hint={texts.lockedHelp}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => onSubmit(typed)}
      />
      <Button look="filled" label={texts.open} onPress={() => onSubmit(typed)} />
    </Panel>
  )
}
