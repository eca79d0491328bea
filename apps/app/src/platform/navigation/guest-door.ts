import { closeLink, openedLink } from './links'

export function openGuestPage(): void {
  openedLink.set('/join')
}

/** Null in a browser, where the guest's page stands alone. */
export const closeGuestPage: (() => void) | null = closeLink
