const SERVER = 'apps/server/src'
const APP = 'apps/app/src'
const NATIVE_TESTS = 'apps/app/testing'

const anyOf = (names) => `(${names.join('|')})`

/** A folder may import itself and the layers before its own. Folders of one layer do not know each other. */
function layered(name, parent, layers) {
  return layers.flatMap((layer, level) =>
    layer.map((folder) => ({
      name: `${name}-layers`,
      severity: 'error',
      from: { path: `^${parent}/${folder}/` },
      to: {
        path: `^${parent}/`,
        pathNot: `^${parent}/${anyOf([folder, ...layers.slice(0, level).flat()])}/`,
      },
    })),
  )
}

const FEATURES = [
  ['instance', 'accounts', 'patients', 'documents', 'drafts', 'experts'],
  ['chat'],
  ['networks'],
  ['acts'],
  ['calls'],
  ['directory', 'home', 'pushes', 'operator', 'exports', 'billing'],
]

const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to })

module.exports = {
  forbidden: [
    forbid(
      'no-cycles',
      'Within a layer, only types may refer to each other.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid('unresolved', 'No rule can judge an import that leads nowhere.', {}, { couldNotResolve: true }),

    ...layered('package', 'packages', [['domain'], ['contract'], ['client']]),
    ...layered('server', SERVER, [['platform'], ['core'], ['features']]),
    ...layered('feature', `${SERVER}/features`, FEATURES),
    ...layered('app', APP, [['platform'], ['ui', 'data'], ['features'], ['screens'], ['shell']]),

    forbid(
      'feature-without-a-layer',
      'Give a new feature its place in FEATURES.',
      { path: `^${SERVER}/features/`, pathNot: `^${SERVER}/features/${anyOf(FEATURES.flat())}/` },
      {},
    ),
    forbid('packages-know-no-app', 'Packages serve both apps.', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'apps-apart',
      'What the server and the app share lives in a package.',
      { path: '^apps/([^/]+)/', pathNot: `^${NATIVE_TESTS}/` },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbid(
      'native-tests-stand-outside',
      'Each launch loads the app afresh and the server runs in another realm, so an import would be a stray copy.',
      { path: `^${NATIVE_TESTS}/` },
      { path: `^(${APP}|apps/server)/`, dependencyTypesNot: ['type-only', 'type-import'] },
    ),
    forbid(
      'server-without-client',
      'Only the command line and the demo call the API.',
      { path: `^${SERVER}/(platform|core|features)/` },
      { path: '^packages/client/' },
    ),
    forbid(
      'no-node-in-shared-code',
      'It also runs on phones and in browsers.',
      { path: `^(packages|${APP})/` },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'domain-is-pure',
      'The rules depend on no library.',
      { path: '^packages/domain/' },
      { path: 'node_modules/' },
    ),
    forbid(
      'no-react-in-packages',
      'Scripts and the server use the packages too.',
      { path: '^packages/' },
      { path: 'node_modules/(react|@react-|expo)' },
    ),
    forbid(
      'no-test-code-in-the-product',
      'Test code is not shipped.',
      { pathNot: '(\\.test\\.tsx?$|/(testing|process-tests)/)' },
      { path: '(\\.test\\.tsx?$|/(testing|process-tests)/)', pathNot: 'node_modules/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules/|\\.test\\.tsx?$|(?<!^apps/app)/(testing|process-tests)/' },
    exclude: { path: '^apps/[^/]+/(dist|bin|public|android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: `${__dirname}/scripts/testing/app-alias.cjs` },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'react-native', 'types', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
}
