import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import type { Call } from '@telemed/client/client'
import { type Failure, RequestFailed, type Result } from '@telemed/client/result'
import type { Endpoint, Input, Output } from '@telemed/contract/endpoint'
import { useMemo } from 'react'
import { newId } from '@/platform/device'
import { keyOf, queryClient } from './query-client'

export interface Reading<Value> {
  /** Undefined while loading, null for what does not exist or may not be seen. */
  value: Value | null | undefined
  failure: Failure | null
  retry(): void
}

export interface Pages<Item> extends Reading<Item[]> {
  /** Null on the last page. */
  more: (() => void) | null
  isLoadingMore: boolean
}

type Reader<E extends Endpoint> = Call<E> & { endpoint: E }
type ItemOf<E extends Endpoint> = Output<E> extends { items: (infer Item)[] } ? Item : never

/** "Not found" is a value, so that it replaces in the cache what the reader has lost. */
async function fetchValue<Value>(call: unknown, input: object): Promise<Value | null> {
  const result = await (call as (input: object) => Promise<Result<Value>>)(input)
  if (result.ok) return result.value
  if (result.code === 'not_found' || result.code === 'invalid') return null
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
  return { value: data, failure: failureOf(error), retry: refetch }
}

/** Reads a list page by page. While a search is typed, the last results stay. */
export function usePages<E extends Endpoint>(call: Reader<E>, input: Input<E>): Pages<ItemOf<E>> {
  const query = useInfiniteQuery({
    queryKey: keyOf(call.endpoint, input),
    queryFn: ({ pageParam }) =>
      fetchValue<{ items: ItemOf<E>[]; next: string | null }>(call, { ...input, after: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page?.next,
    ...('q' in input && { placeholderData: keepPreviousData }),
    ...(input.q && { gcTime: 0 }),
  })
  const pages = query.data?.pages
  return {
    value: pages?.[0] && pages.flatMap((page) => page?.items ?? []),
    failure: failureOf(query.error),
    retry: query.refetch,
    more: query.hasNextPage ? query.fetchNextPage : null,
    isLoadingMore: query.isFetchingNextPage,
  }
}

/** Shows at once what a write has just answered. */
export function remember<E extends Endpoint>(call: Reader<E>, input: Input<E>, value: Output<E>): void {
  queryClient.setQueryData<unknown>(keyOf(call.endpoint, input), value)
}
