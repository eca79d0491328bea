export async function holdScreenOn(_tag: string): Promise<() => Promise<void>> {
  const lock = await navigator.wakeLock.request('screen')
  return () => lock.release()
}
