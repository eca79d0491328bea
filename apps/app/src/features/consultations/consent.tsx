import type { ActView } from '@telemed/contract/acts'
import { whyNotRecordConsent } from '@telemed/domain/consultations/consent'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { useActStep } from '@/features/acts/use-act-step'
import { useActor } from '@/features/acts/use-actor'
import { Button } from '@/ui/button'
import { defineTexts } from '@/ui/language'
import { FailureNotice, Notice } from '@/ui/notice'

const useTexts = defineTexts({
  missing: [
    'Ask whether the patient agrees to a consultation by video.',
    'Demandez au patient s’il accepte une consultation par vidéo.',
  ],
  record: ['The patient consents', 'Le patient consent'],
})

/** In a teleconsultation, the patient ticks it on the way into the waiting room. */
export function Consent({ act }: { act: ActView }): ReactElement | null {
  const texts = useTexts()
  const step = useActStep()
  const refusal = whyNotRecordConsent(act, useActor(act), useNow())
  if (act.type !== 'assisted' || act.consentAt || refusal) return null

  const record = () => step.run(() => client.acts.recordConsent({ actId: act.id }))
  return (
    <>
      <Notice tone="info" text={texts.missing}>
        <Button label={texts.record} onPress={record} isBusy={step.isBusy} />
      </Notice>
      <FailureNotice {...step} />
    </>
  )
}
