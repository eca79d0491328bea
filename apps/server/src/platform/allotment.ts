/** A limited amount, such as of memory, whose parts are lent in order of asking. */
export class Allotment {
  private readonly waiting: { amount: number; lend(): void }[] = []

  constructor(private free: number) {}

  has(amount: number): boolean {
    return amount <= this.free
  }

  /** Resolves with the function that gives it back. */
  borrow(amount: number): Promise<() => void> {
    const giveBack = (): void => {
      this.free += amount
      this.serve()
    }
    return new Promise((resolve) => {
      this.waiting.push({ amount, lend: () => resolve(giveBack) })
      this.serve()
    })
  }

  private serve(): void {
    for (let [next] = this.waiting; next && this.has(next.amount); [next] = this.waiting) {
      this.free -= next.amount
      this.waiting.shift()?.lend()
    }
  }
}
