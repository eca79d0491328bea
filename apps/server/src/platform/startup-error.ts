/** A fault that the operator can mend. The command line prints its message, and no stack. */
export class StartupError extends Error {}

/** Gathers faults, so that the operator need not find them one start at a time. */
export class Faults {
  readonly #messages = new Set<string>()

  add(...messages: string[]): void {
    for (const message of messages) this.#messages.add(message)
  }

  /** What `read` returns, or null when it finds a fault. */
  note<Value>(read: () => Value): Value | null {
    try {
      return read()
    } catch (error) {
      if (!(error instanceof StartupError)) throw error
      this.add(error.message)
      return null
    }
  }

  throwIfAny(): void {
    if (this.#messages.size > 0) throw new StartupError([...this.#messages].join('\n'))
  }
}
