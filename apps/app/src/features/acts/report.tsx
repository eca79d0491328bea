import type { ActView } from '@telemed/contract/acts'
import { displayName, type Identity } from '@telemed/domain/accounts/professional'
import type { Instant } from '@telemed/domain/time'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import type { ReactElement } from 'react'
import { patientName } from '@/features/patients/naming'
import { useProfessionTexts } from '@/features/profile/texts'
import { dotted, useFormat } from '@/ui/format'
import { Icon } from '@/ui/icon'
import { Divider, Panel } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useReportTexts } from './texts'

/** The signed opinion or report as a letter, then its addenda. */
export function Report({ act: { type, report, signature, addenda } }: { act: ActView }): ReactElement {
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
        />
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
}

function Letter({ title, about, body, author, at }: LetterProps): ReactElement {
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
      <Divider />
      <Inline gap={12}>
        <Icon glyph={BadgeCheck} color="success" />
        <Stack gap={0} fill>
          <Text strong>{displayName(author)}</Text>
          <Text size="small" color="muted">
            {dotted(
              professions[author.profession],
              `RPPS ${author.professionalId}`,
              texts.signed(format.dateTime(at)),
            )}
          </Text>
        </Stack>
      </Inline>
    </Panel>
  )
}
