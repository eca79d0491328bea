import type { SqlJsStatic } from 'sql.js'

interface Host {
  /** Loads a package in plain Node, with every global that a phone lacks. */
  require: NodeJS.Require
  sqlite: SqlJsStatic
}

/** The machine that runs the tests, as `environment.mjs` hands it in. */
export const host: Host = Reflect.get(globalThis, 'host')
