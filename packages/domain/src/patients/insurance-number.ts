export const INSURANCE_NUMBER = /^\d{5}(\d\d|2A|2B)\d{8}$/

/** The key is 97 minus the first 13 characters modulo 97, with Corsica's 2A read as 19 and 2B as 18. */
export function hasRightKey(insuranceNumber: string): boolean {
  const figures = Number(insuranceNumber.slice(0, 13).replace('2A', '19').replace('2B', '18'))
  return 97 - (figures % 97) === Number(insuranceNumber.slice(13))
}
