import { createRequire } from 'node:module'
import vm from 'node:vm'
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js'
import initSqlJs from 'sql.js'
import { register } from 'tsx/esm/api'

const TOOLS = [
  'clinic',
  'files',
  'features/consultations',
  'features/second-factor',
  'leaks/planted',
  'stand-ins/bugsnag',
]
let host

async function loadHost() {
  register()
  const tools = await Promise.all(TOOLS.map((name) => import(`../../server/testing/${name}.ts`)))
  return {
    require: createRequire(import.meta.url),
    sqlite: await initSqlJs(),
    server: Object.assign({}, ...tools),
  }
}

/** The server runs out here, in plain Node, so that the tests' own realm can be as bare as a phone's. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(...settings) {
    // In Jest's kind of realm, each mention of a global such as `Object` is a call into Node.
    const { createContext } = vm
    vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY)
    super(...settings)
    vm.createContext = createContext
  }

  async setup() {
    await super.setup()
    host ??= await loadHost()
    this.global.host = host
  }
}
