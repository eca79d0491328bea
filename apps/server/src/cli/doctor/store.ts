import { constants, existsSync } from 'node:fs'
import { access } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Config } from '#platform/config'
import { checkIsOwner } from '#platform/data-folder'
import type { Link } from '#platform/database/link'
import { hasTable } from '#platform/database/migrate'
import { readSetting } from '#platform/database/settings'
import { loadDocumentKeys } from '#platform/files/document-key'
import { encryptedStore } from '#platform/files/encrypted-store'
import { StoreUnavailable } from '#platform/files/file-store'
import { openRawStore, storeName, tryStore } from '#platform/files/open-store'
import { readDocument } from '../../backup/stored-files'
import { type Finding, failed, networkFault, noted, passed } from './finding'

const REMEDIES: [reasons: RegExp, remedy: string][] = [
  [/^NoSuchBucket/, 'Create the bucket, or correct S3_URL.'],
  [/^(InvalidAccessKeyId|SignatureDoesNotMatch)/, 'Check S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.'],
  [/^AccessDenied/, 'Let these keys get, put, delete and list in the bucket.'],
  [/Redirect|AuthorizationHeaderMalformed/, 'Set S3_REGION, and the host in S3_URL, to the bucket’s region.'],
  [/^RequestTimeTooSkewed/, 'Set this machine’s clock right.'],
  [/^(ENOSPC|EDQUOT|EFBIG)/, 'Free some space on that disk.'],
  [/^(EACCES|EPERM|EROFS)/, 'Let the server’s user write there.'],
]

/** Opening a folder makes this, and a server takes it for the sign of an instance. */
const hasFolderStore = ({ dataDir }: Config): boolean => existsSync(join(dataDir, 'incoming'))

export async function checkStore(config: Config): Promise<Finding> {
  const { s3, dataDir } = config
  if (!s3 && !hasFolderStore(config)) return checkCouldBeMade(dataDir)
  if (!s3) checkIsOwner(dataDir)

  const place = s3 ? `${s3.endpoint}/${s3.bucket}` : dataDir
  try {
    const store = await openRawStore(config)
    // Some stores make a missing bucket on the first write, which would hide a mistyped name.
    if (s3) await store.isEmpty()
    await tryStore(store)
    return passed('store', `Wrote, read back and deleted a file in ${place}.`)
  } catch (error) {
    const reason = error instanceof StoreUnavailable ? error.reason : (error as NodeJS.ErrnoException).code
    if (!reason) throw error
    const remedy =
      REMEDIES.find(([reasons]) => reasons.test(reason))?.[1] ?? networkFault({ message: reason })
    return failed('store', `Cannot use ${place} (${reason}). ${remedy ?? 'Check its settings and its log.'}`)
  }
}

function checkCouldBeMade(dataDir: string): Promise<Finding> {
  let folder = dataDir
  while (!existsSync(folder)) folder = dirname(folder)
  return access(`${folder}/`, constants.W_OK | constants.X_OK).then(
    () => noted('store', `There is none in ${dataDir} yet. The first start makes it.`),
    ({ code }) =>
      failed('store', `Cannot write in ${folder} (${code}). Give the server’s user a folder there.`),
  )
}

export async function checkKey(config: Config, { db }: Link): Promise<Finding> {
  if (!(await hasTable(db, 'settings')) || !(await readSetting(db, 'documentRecipient')))
    return noted('key', 'This instance has none yet. The first start settles it.')

  // Version 0.1.0 knew only folders, and named none.
  const expected = (await readSetting(db, 'documentStore')) ?? storeName({ ...config, s3: null })
  if (expected !== storeName(config))
    return failed('key', `The documents are in "${expected}", not "${storeName(config)}". Correct S3_URL.`)
  const keys = await loadDocumentKeys(config, db)

  const document = await db
    .selectFrom('documents')
    .select(['id', 'storagePath', 'mimeType', 'sha256', 'state'])
    .where('state', '=', 'stored')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst()
  if (!document) return passed('key', 'It is this instance’s key. There is no document to open yet.')
  if (!config.s3 && !hasFolderStore(config))
    return failed('key', `The documents are not in ${config.dataDir}. Name their folder with --data.`)

  const [problem] = (await readDocument(encryptedStore(await openRawStore(config), keys, db), document))
    .problems
  return problem
    ? failed('key', `The ${problem.part} of document ${document.id} ${problem.fault}. Run telemed verify.`)
    : passed('key', 'It opens a stored document, which matches its hash.')
}
