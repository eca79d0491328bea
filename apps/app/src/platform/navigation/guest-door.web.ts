export function openGuestPage(): void {
  location.assign('/join')
}

export const closeGuestPage: (() => void) | null = null
