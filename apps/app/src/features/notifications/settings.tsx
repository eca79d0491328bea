import type { Failure } from '@telemed/client/result'
import { TOPICS, type Topic } from '@telemed/domain/notifications'
import { type ReactElement, useRef, useState } from 'react'
import { client } from '@/data/client'
import { remember, useRead } from '@/data/read'
import { useSignedIn } from '@/data/session'
import { useStore } from '@/platform/store'
import { Toggle } from '@/ui/choice'
import { FailureNotice } from '@/ui/notice'
import { Disclosure, Section } from '@/ui/section'
import { Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { PushNotice } from './notices'
import { pushState } from './registration'
import { useTexts, useTopicTexts } from './texts'

export function PushSettings(): ReactElement {
  const texts = useTexts()
  const { ownDevice } = useSignedIn().session
  const state = useStore(pushState)
  const isSettled = state === 'on' || state === 'granted' || state === 'unavailable'
  return (
    <Section title={texts.notifications}>
      {isSettled ? (
        <Text size="small">{texts[ownDevice ? state : 'shared']}</Text>
      ) : (
        <PushNotice state={state} />
      )}
      <TopicChoices />
    </Section>
  )
}

function TopicChoices(): ReactElement {
  const texts = useTexts()
  const topics = useTopicTexts()
  const reading = useRead(client.pushes.topics, {})
  const { unsaved, choose, failure, retry } = useChoosing()
  const isWanted = (topic: Topic): boolean => unsaved[topic] ?? !reading.value?.muted.includes(topic)
  const summary = reading.value ? texts.chosen(TOPICS.filter(isWanted).length, TOPICS.length) : ''

  return (
    <>
      <Disclosure title={texts.choices} summary={summary}>
        {reading.value ? (
          <Stack gap={4}>
            <Text size="small" color="muted">
              {texts.choicesHelp}
            </Text>
            {TOPICS.map((topic) => (
              <Toggle
                key={topic}
                {...topics[topic]}
                value={isWanted(topic)}
                onChange={(wanted) => choose({ [topic]: wanted })}
              />
            ))}
          </Stack>
        ) : (
          <Loaded reading={reading} />
        )}
      </Disclosure>
      <FailureNotice failure={failure} retry={retry} />
    </>
  )
}

type Choices = Partial<Record<Topic, boolean>>

interface Choosing {
  unsaved: Choices
  choose(choices: Choices): void
  failure: Failure | null
  retry(): void
}

/** Each tap shows at once. Saves go one after the other, so that quick taps cannot overtake each other. */
function useChoosing(): Choosing {
  const [unsaved, setUnsaved] = useState<Choices>({})
  const [failure, setFailure] = useState<Failure | null>(null)
  const latest = useRef({ unsaved, saving: Promise.resolve() }).current

  function keep(choices: Choices): void {
    latest.unsaved = choices
    setUnsaved(choices)
  }

  async function save(): Promise<void> {
    for (const topic of TOPICS) {
      const wanted = latest.unsaved[topic]
      if (wanted === undefined) continue
      const result = await client.pushes.chooseTopic({ topic, wanted })
      setFailure(result.ok ? null : result)
      if (!result.ok) return
      remember(client.pushes.topics, {}, result.value)
      if (latest.unsaved[topic] === wanted) keep({ ...latest.unsaved, [topic]: undefined })
    }
  }

  function choose(choices: Choices): void {
    keep({ ...latest.unsaved, ...choices })
    latest.saving = latest.saving.then(save)
  }
  return { unsaved, choose, failure, retry: () => choose({}) }
}
