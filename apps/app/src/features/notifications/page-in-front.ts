import type { ReadonlyStore } from '@telemed/client/store'

/** The parameters of the page in front, which are ids. */
export type PageInFront = ReadonlyStore<object | undefined>

/** Whether a push with this path leads to the page with these parameters. */
export function isAbout(params: object | undefined, path: string): boolean {
  return Object.values(params ?? {}).some((id) => path.endsWith(`/${id}`))
}
