// Loaded into a real server by a test. At SIGUSR2 it throws, or rejects with, what CRASH describes.
const { how, words } = JSON.parse(process.env.CRASH)
process.on('SIGUSR2', () => {
  if (how === 'rejection') return void Promise.reject(words)
  throw Object.assign(new TypeError(words, { cause: new RangeError(words) }), { detail: words })
})
