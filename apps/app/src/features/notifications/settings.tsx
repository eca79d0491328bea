import type { Failure } from '@telemed/client/result'
import { TOPICS, type Topic } from '@telemed/domain/notifications'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { remember, useRead } from '@/data/read'
import { useSignedIn } from '@/data/session'
import { useQuickChanges } from '@/data/use-quick-changes'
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
  const { unsaved, change, failure, retry } = useQuickChanges(saveChoices)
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
                onChange={(wanted) => change({ [topic]: wanted })}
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

async function saveChoices(choices: Partial<Record<Topic, boolean>>): Promise<Failure | null> {
  for (const topic of TOPICS) {
    const wanted = choices[topic]
    if (wanted === undefined) continue
    const result = await client.pushes.chooseTopic({ topic, wanted })
    if (!result.ok) return result
    remember(client.pushes.topics, {}, result.value)
  }
  return null
}
