// Pinned to 1.5.1: the binary of 1.6.0 crashes Node 20 when it loads.
declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean
}
