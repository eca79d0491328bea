/** Luhn over all 11 digits of an RPPS number. Some real numbers fail it, so a failure only warns. */
export function passesLuhn(professionalId: string): boolean {
  const sum = [...professionalId].reverse().reduce((total, figure, position) => {
    const value = Number(figure) * (position % 2 === 1 ? 2 : 1)
    return total + (value > 9 ? value - 9 : value)
  }, 0)
  return sum % 10 === 0
}
