import type { ActView } from '@telemed/contract/acts'
import { displayName, type Identity } from '@telemed/domain/accounts/professional'
import type { Instant } from '@telemed/domain/time'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import type { ReactElement, ReactNode } from 'react'
import { patientName } from '@/features/patients/naming'
import { useProfessionTexts } from '@/features/profile/texts'
import { dotted, useFormat } from '@/ui/format'
import { Icon } from '@/ui/icon'
import { Notice } from '@/ui/notice'
import { Divider, Panel } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useAdviceTexts, useConclusionTexts } from '../advice-texts'
import { useReportTexts } from '../texts'

const TONES = { manage: 'success', see_in_clinic: 'info', urgent: 'danger' } as const

/** The signed opinion or report as a letter, then its addenda. */
export function Report({ act }: { act: ActView }): ReactElement {
  const { type, report, signature, addenda, conclusion, followUpOn, followUp } = act
  const adviceTexts = useAdviceTexts()
  const conclusions = useConclusionTexts()
  const texts = useReportTexts()
  const format = useFormat()
  return (
    <>
      {report !== null && signature && (
        <Letter
          title={type === 'expertise' ? texts.opinion : texts.report}
          about={texts.about(
            dotted(patientName(signature.patient), format.date(signature.patient.birthDate)),
          )}
          body={report}
          author={signature.author}
          at={signature.at}
        >
          {conclusion && <Notice tone={TONES[conclusion]} title={conclusions[conclusion]} />}
          {followUpOn && (
            <Text strong>
              {dotted(
                adviceTexts.followUpOn(format.date(followUpOn)),
                followUp === 'done' && adviceTexts.done,
              )}
            </Text>
          )}
        </Letter>
      )}
      {addenda.map(({ id, body, author, signedAt }) => (
        <Letter key={id} title={texts.addendum} body={body} author={author} at={signedAt} />
      ))}
    </>
  )
}

interface LetterProps {
  title: string
  about?: string
  body: string
  author: Identity
  at: Instant
  children?: ReactNode
}

function Letter({ title, about, body, author, at, children }: LetterProps): ReactElement {
  const texts = useReportTexts()
  const professions = useProfessionTexts()
  const format = useFormat()
  return (
    <Panel>
      <Stack gap={0}>
        <Text size="subheading" level={2}>
          {title}
        </Text>
        {about ? (
          <Text size="small" color="muted">
            {about}
          </Text>
        ) : null}
      </Stack>
      <Text selectable>{body}</Text>
      {children}
      <Divider />
      <Inline gap={12}>
        <Icon glyph={BadgeCheck} color="success" />
        <Stack gap={0} fill>
          <Text strong>{displayName(author)}</Text>
          <Text size="small" color="muted">
            {dotted(professions[author.profession], `RPPS ${author.professionalId}`)}
          </Text>
          <Text size="small" color="muted">
            {texts.signed(format.dateTime(at))}
          </Text>
        </Stack>
      </Inline>
    </Panel>
  )
}
