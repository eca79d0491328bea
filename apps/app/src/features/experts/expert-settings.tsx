import type { TemplateView } from '@telemed/contract/experts'
import { ANSWERS_MEASURED } from '@telemed/domain/accounts/expert'
import { MINUTE } from '@telemed/domain/time'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import FileText from 'lucide-react-native/icons/file-text'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import Timer from 'lucide-react-native/icons/timer'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { usePages, useRead } from '@/data/read'
import { useMe } from '@/data/session'
import { Button } from '@/ui/button'
import { useFormat } from '@/ui/format'
import { List, Row } from '@/ui/list'
import { Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { Loaded, PagedList } from '@/ui/states'
import { AbsenceDialog } from './absence-dialog'
import { GuidanceDialog } from './guidance-dialog'
import { TemplateDialog } from './template-dialog'
import { useAbsenceInWords, useExpertTexts } from './texts'

export function ExpertSettings(): ReactElement {
  const texts = useExpertTexts()
  const inWords = useAbsenceInWords()
  const format = useFormat()
  const me = useMe()
  const [dialog, setDialog] = useState<'absence' | 'guidance' | null>(null)
  const onClose = (): void => setDialog(null)
  return (
    <>
      <Section title={texts.asExpert}>
        <Loaded reading={useRead(client.experts.own, {})}>
          {({ absence, requestGuidance, medianAnswerMinutes: minutes }) => (
            <>
              <List>
                <Row
                  icon={CalendarOff}
                  title={texts.absence}
                  subtitle={absence ? inWords(absence) : texts.noAbsence}
                  onPress={() => setDialog('absence')}
                />
                <Row
                  icon={ListChecks}
                  title={texts.guidance}
                  subtitle={requestGuidance || texts.noGuidance}
                  onPress={() => setDialog('guidance')}
                />
                <Row
                  icon={Timer}
                  title={texts.timeToAnswer}
                  subtitle={
                    minutes === null
                      ? texts.notMeasured(ANSWERS_MEASURED.least)
                      : texts.answersIn(format.duration(minutes * MINUTE))
                  }
                />
              </List>
              {dialog === 'absence' && <AbsenceDialog absence={absence} onClose={onClose} />}
              {dialog === 'guidance' && (
                <GuidanceDialog
                  ofId={me.id}
                  guidance={requestGuidance}
                  save={client.experts.setGuidance}
                  onClose={onClose}
                />
              )}
            </>
          )}
        </Loaded>
      </Section>
      <Templates />
    </>
  )
}

function Templates(): ReactElement {
  const texts = useExpertTexts()
  const [edited, setEdited] = useState<Partial<TemplateView> | null>(null)
  return (
    <Section title={texts.templates}>
      <PagedList pages={usePages(client.experts.templates, {})} empty={null}>
        {(template) => (
          <Row
            key={template.id}
            icon={FileText}
            title={template.title}
            subtitle={template.body.replace(/\s+/g, ' ')}
            onPress={() => setEdited(template)}
          />
        )}
      </PagedList>
      <Inline>
        <Button icon={Plus} label={texts.newTemplate} onPress={() => setEdited({})} />
      </Inline>
      {edited && <TemplateDialog template={edited} onClose={() => setEdited(null)} />}
    </Section>
  )
}
