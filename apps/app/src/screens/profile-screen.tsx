import { displayName } from '@telemed/domain/accounts/professional'
import type { ReactElement } from 'react'
import { AccountSettings } from '@/features/accounts/account-settings'
import { SignOutButton } from '@/features/accounts/sign-out-button'
import { ExpertSettings } from '@/features/experts/expert-settings'
import { PushSettings } from '@/features/notifications/settings'
import { IdentitySection } from '@/features/profile/identity-section'
import { PracticeSettings } from '@/features/profile/practice-settings'
import { StandingNotices } from '@/features/profile/standing-notices'
import { useProfileTexts } from '@/features/profile/texts'
import { useProfileChanges } from '@/features/profile/use-profile-changes'
import { Button } from '@/ui/button'
import { Entrance } from '@/ui/entrance'
import { Page } from '@/ui/page'
import { Divider } from '@/ui/section'
import { useWindowName } from '@/ui/window-name'

export function ProfileScreen(): ReactElement {
  const texts = useProfileTexts()
  const changes = useProfileChanges()
  // Before verification it stands outside the navigator, which titles the other pages.
  useWindowName(texts.profile)
  return (
    <Page title={texts.profile} subtitle={displayName(changes.shown)} actions={<SignOutButton />}>
      <StandingNotices />
      {changes.shown.status !== 'suspended' && (
        <>
          <PracticeSettings {...changes} />
          {changes.shown.status === 'verified' && <ExpertSettings />}
          {changes.shown.status === 'verified' && <PushSettings />}
          <Divider />
          <IdentitySection />
          <Divider />
        </>
      )}
      <AccountSettings />
    </Page>
  )
}

export function ProfileSetupScreen(): ReactElement {
  const texts = useProfileTexts()
  const changes = useProfileChanges()
  return (
    <Entrance title={texts.setupTitle} text={texts.setupIntro}>
      <PracticeSettings {...changes} />
      <Button
        look="filled"
        label={texts.finishSetup}
        onPress={() => changes.change({ profileSetUp: true })}
      />
    </Entrance>
  )
}
