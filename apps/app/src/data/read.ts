import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import type { Call } from '@telemed/client/client'
import { type Failure, type FailureCode, RequestFailed, type Result } from '@telemed/client/result'
import type { Endpoint, Input, Output } from '@telemed/contract/endpoint'
import { useMemo } from 'react'
import { newId } from '@/platform/device'
import { useIsOffline } from './offline'
import { keyOf, queryClient } from './query-client'

export interface Reading<Value> {
  /** Undefined while loading, null for what does not exist or may not be seen. */
  value: Value | null | undefined
  failure: Failure | null
  retry(): void
  /** Why the value is null. */
  lostBecause?: FailureCode | undefined
  isOffline?: boolean
}

export interface Pages<Item> extends Reading<Item[]> {
  /** Null on the last page. */
  more: (() => void) | null
  isLoadingMore: boolean
}

type Reader<E extends Endpoint> = Call<E> & { endpoint: E }
type ItemOf<E extends Endpoint> = Output<E> extends { items: (infer Item)[] } ? Item : never

/** The last three are all that the other members of a network keep of a request. */
const LOSS_CODES: FailureCode[] = ['not_found', 'invalid', 'already_taken', 'act_closed', 'act_expired']

/** A loss is a value, so that it replaces in the cache what the reader may no longer see. */
interface Loss {
  lostBecause: FailureCode
}

export function isLoss(data: unknown): data is Loss {
  return !!(data as Partial<Loss> | undefined)?.lostBecause
}

async function fetchValue<Value>(call: unknown, input: object): Promise<Value | Loss> {
  const result = await (call as (input: object) => Promise<Result<Value>>)(input)
  if (result.ok) return result.value
  if (LOSS_CODES.includes(result.code))
    return { lostBecause: result.code === 'invalid' ? 'not_found' : result.code }
  throw new RequestFailed(result)
}

function failureOf(error: Error | null): Failure | null {
  return error instanceof RequestFailed ? error.failure : null
}

/** An id for one opening of `subject`: the audit trail counts all reads that carry it as one. */
export function useOpening(subject: string): string {
  return useMemo(newId, [subject])
}

/** Reads an endpoint, and again whenever a hint says that it changed. */
export function useRead<E extends Endpoint>(call: Reader<E>, input: Input<E>): Reading<Output<E>> {
  const opening = useOpening(JSON.stringify(input))
  const { data, error, refetch } = useQuery({
    queryKey: keyOf(call.endpoint, input),
    queryFn: () =>
      fetchValue<Output<E>>(call, 'opening' in call.endpoint.input.fields ? { ...input, opening } : input),
  })
  const state = { failure: failureOf(error), retry: refetch, isOffline: useIsOffline() }
  return isLoss(data)
    ? { ...state, value: null, ...data }
    : { ...state, value: data as Output<E> | undefined }
}

type Page<E extends Endpoint> = { items: ItemOf<E>[]; next: string | null } | Loss

interface PagesQuery<E extends Endpoint> {
  queryKey: QueryKey
  queryFn(context: { pageParam: string | null }): Promise<Page<E>>
  initialPageParam: string | null
  getNextPageParam(page: Page<E>): string | null
}

function pagesQuery<E extends Endpoint>(call: Reader<E>, input: Input<E>): PagesQuery<E> {
  return {
    queryKey: keyOf(call.endpoint, input),
    queryFn: ({ pageParam }) => fetchValue(call, { ...input, after: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => (isLoss(page) ? null : page.next),
  }
}

/** Starts to read a list whose page is about to be drawn. */
export function readAhead<E extends Endpoint>(call: Reader<E>, input: Input<E>): void {
  void queryClient.prefetchInfiniteQuery(pagesQuery(call, input))
}

/** Reads a list page by page. While a search is typed, the last results stay. */
export function usePages<E extends Endpoint>(call: Reader<E>, input: Input<E>): Pages<ItemOf<E>> {
  const query = useInfiniteQuery({
    ...pagesQuery(call, input),
    ...('q' in input && { placeholderData: keepPreviousData }),
    ...(input.q && { gcTime: 0 }),
  })
  const pages = query.data?.pages as Page<E>[] | undefined
  const isOffline = useIsOffline()
  return {
    value: isLoss(pages?.[0]) ? null : pages?.flatMap((page) => (isLoss(page) ? [] : page.items)),
    isOffline,
    failure: failureOf(query.error),
    retry: query.refetch,
    more: query.hasNextPage && !isOffline ? query.fetchNextPage : null,
    isLoadingMore: query.isFetchingNextPage,
  }
}

/** Shows at once what a write has just answered. */
export function remember<E extends Endpoint>(call: Reader<E>, input: Input<E>, value: Output<E>): void {
  queryClient.setQueryData<unknown>(keyOf(call.endpoint, input), value)
}

/** Everything that is still held of what `useRead` has read from an endpoint. */
export function recall<E extends Endpoint>(call: Reader<E>): Output<E>[] {
  return queryClient
    .getQueriesData({ queryKey: keyOf(call.endpoint) })
    .flatMap(([, data]) => (data && !isLoss(data) ? [data as Output<E>] : []))
}
