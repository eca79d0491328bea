const { createHash } = require('node:crypto')
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const babelJest = require('babel-jest')

/** Outside production, all that Expo's preset does differently for iOS and for Android is to inline this. */
const NAMES_THE_PLATFORM = /EXPO_OS/

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex')
const TOOLS = hashOf(readFileSync(__filename), readFileSync(join(__dirname, '../../../package-lock.json')))

/** Babel as Metro runs it. Jest would run it twice on every file, since each platform has a cache of its own. */
exports.createTransformer = ({ caller }) => {
  const babel = babelJest.createTransformer({
    caller,
    presets: ['babel-preset-expo'],
    // Metro turns `import()` into its own loader, which Jest lacks.
    plugins: ['dynamic-import-node'],
    babelrc: false,
    // Jest takes the map beside the code. A library's is seldom read, and slow to make.
    overrides: [{ sourceMaps: true }, { test: /node_modules/, sourceMaps: false }],
  })
  const getCacheKey = (source, path) =>
    hashOf(TOOLS, path, source, NAMES_THE_PLATFORM.test(source) && caller.platform)

  return {
    getCacheKey,
    process(source, path, options) {
      const folder = join(options.config.cacheDirectory, 'both-platforms')
      const file = join(folder, getCacheKey(source, path))
      if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'))

      const result = babel.process(source, path, options)
      mkdirSync(folder, { recursive: true })
      // Another worker may be reading it.
      writeFileSync(`${file}.${process.pid}`, JSON.stringify(result))
      renameSync(`${file}.${process.pid}`, file)
      return result
    },
  }
}
