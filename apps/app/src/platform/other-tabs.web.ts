export async function exclusively(name: string, work: () => Promise<void>): Promise<void> {
  await navigator.locks.request(name, work)
}

export function onOtherTabWrite(listener: (key: string) => void): () => void {
  const hear = ({ key }: StorageEvent): unknown => key && listener(key)
  window.addEventListener('storage', hear)
  return () => window.removeEventListener('storage', hear)
}
