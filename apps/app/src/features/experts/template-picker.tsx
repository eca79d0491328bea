import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus'
import FileText from 'lucide-react-native/icons/file-text'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { Row } from '@/ui/list'
import { Inline } from '@/ui/stack'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { TemplateDialog } from './template-dialog'
import { useExpertTexts } from './texts'

interface TemplatePickerProps {
  /** What is written so far, which can become a template. */
  text: string
  onPick(body: string): void
}

export function TemplatePicker({ text, onPick }: TemplatePickerProps): ReactElement {
  const texts = useExpertTexts()
  const [dialog, setDialog] = useState<'insert' | 'save' | null>(null)
  const onClose = (): void => setDialog(null)
  return (
    <Inline wrap>
      <Button look="quiet" icon={FileText} label={texts.insertTemplate} onPress={() => setDialog('insert')} />
      {text.trim() !== '' && (
        <Button
          look="quiet"
          icon={BookmarkPlus}
          label={texts.saveAsTemplate}
          onPress={() => setDialog('save')}
        />
      )}
      {dialog === 'save' && <TemplateDialog template={{ body: text }} onClose={onClose} />}
      {dialog === 'insert' && (
        <Dialog title={texts.templates} onClose={onClose}>
          <Templates
            onPick={(body) => {
              onPick(body)
              onClose()
            }}
          />
        </Dialog>
      )}
    </Inline>
  )
}

function Templates({ onPick }: Pick<TemplatePickerProps, 'onPick'>): ReactElement {
  const texts = useExpertTexts()
  return (
    <PagedList
      pages={usePages(client.experts.templates, {})}
      empty={<Text color="muted">{texts.noTemplates}</Text>}
    >
      {({ id, title, body }) => (
        <Row key={id} title={title} subtitle={body.replace(/\s+/g, ' ')} onPress={() => onPick(body)} />
      )}
    </PagedList>
  )
}
