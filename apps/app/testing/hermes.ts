/** What Node has, and neither Hermes nor the start-up code of React Native and Expo provides. */
const ABSENT: [owner: object, names: string][] = [
  [globalThis, 'crypto Crypto SubtleCrypto CryptoKey Buffer WebAssembly SharedArrayBuffer Atomics Iterator'],
  [globalThis, 'BroadcastChannel MessageChannel MessagePort CompressionStream DecompressionStream'],
  [globalThis, 'FinalizationRegistry localStorage sessionStorage EventSource'],
  [Array.prototype, 'toSorted'],
  [Array, 'fromAsync'],
  [Set.prototype, 'union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom'],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    'map filter find some every reduce forEach toArray',
  ],
  [
    Intl,
    'PluralRules RelativeTimeFormat ListFormat DisplayNames Segmenter Locale DurationFormat supportedValuesOf',
  ],
  [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
  [Intl.NumberFormat.prototype, process.env.EXPO_OS === 'ios' ? 'formatRange formatToParts' : 'formatRange'],
]

/** Makes code that would crash on a phone crash here. The engine itself stays V8. */
export function resembleHermes(): void {
  for (const [owner, names] of ABSENT)
    for (const name of names.split(' ')) Reflect.deleteProperty(owner, name)
  Object.defineProperty(globalThis, 'navigator', { configurable: true, value: { product: 'ReactNative' } })
}
