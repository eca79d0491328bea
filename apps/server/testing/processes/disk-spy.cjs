// Preloaded into every thread of a server under test. A killed process cannot show a missing fsync, since the
// system still holds its writes, so this appends each write, sync and rename to the file `log`.
// The disk seems full to the database while the file `fullIfExists` exists, and to documents for `filesFullIfExists`.
const fs = require('node:fs')
const { syncBuiltinESMExports } = require('node:module')

const { log, fullIfExists, filesFullIfExists } = JSON.parse(process.env.DISK_SPY)
const real = { ...fs }
const realPromises = { ...fs.promises }
const logFd = log && real.openSync(log, 'a')
const note = (call, path) => log && real.writeSync(logFd, `${call} ${path}\n`)
const paths = new Map()

fs.openSync = (path, ...rest) => {
  const fd = real.openSync(path, ...rest)
  paths.set(fd, String(path))
  return fd
}

fs.writeSync = (fd, ...rest) => {
  if (paths.has(fd) && fullIfExists && real.existsSync(fullIfExists)) {
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' })
  }
  note('write', paths.get(fd))
  return real.writeSync(fd, ...rest)
}

fs.fsyncSync = (fd) => {
  real.fsyncSync(fd)
  note('sync', paths.get(fd))
}

fs.promises.open = async (path, ...rest) => {
  const handle = await realPromises.open(path, ...rest)
  const { sync } = handle
  handle.sync = () => sync.call(handle).then(() => note('sync', path))
  return handle
}

fs.promises.writeFile = async (path, ...rest) => {
  if (!filesFullIfExists || !real.existsSync(filesFullIfExists)) return realPromises.writeFile(path, ...rest)
  await realPromises.writeFile(path, 'The part that fitted')
  throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC', syscall: 'write' })
}

fs.promises.rename = (from, to) => realPromises.rename(from, to).then(() => note('rename', `${from} ${to}`))

syncBuiltinESMExports()
