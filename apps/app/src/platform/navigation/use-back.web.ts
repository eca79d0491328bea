/** A browser's Back follows its history. */
export function useBack(_goBack: (() => void) | null): void {}
