/** Runs the work while no other tab of this browser holds the same name. A phone runs one copy of the app. */
export function exclusively(_name: string, work: () => Promise<void>): Promise<void> {
  return work()
}

/** Hears which key of the device's shelf another tab has written. */
export function onOtherTabWrite(_listener: (key: string) => void): () => void {
  return () => {}
}
