import type { Client } from '@telemed/client/client'
import { must } from '@telemed/client/result'
import { REGISTRANT_GROUPS, type RegistrantGroup, type RegistrantView } from '@telemed/contract/operator'
import type { DirectoryCheck } from '@telemed/contract/operator-views'
import type { Identity } from '@telemed/domain/accounts/professional'
import { Argument, Command } from 'commander'
import type { Flags } from '#platform/config'
import { StartupError } from '#platform/startup-error'
import { asOperator } from './console'
import { dataOption } from './data-option'

const REVIEWS = [
  ['verify', 'verify', 'verify a pending account'],
  ['suspend', 'suspend', 'suspend an account'],
  ['reinstate', 'reinstate', 'lift a suspension'],
  ['approve-change', 'approveIdentity', 'approve a change of name, profession or ID'],
  ['reject-change', 'rejectIdentity', 'reject a change of name, profession or ID'],
] as const

export function professionalsCommand(): Command {
  const professionals = new Command('professionals').description(
    'list and review accounts, whether or not the server runs',
  )
  const subcommand = (name: string, description: string): Command =>
    professionals.command(name).description(description).addOption(dataOption())

  subcommand(
    'list',
    'list professionals, with what the national directory says. IDs are public, so a match does not prove who registered',
  )
    .addArgument(new Argument('[group]', 'only this group').choices(REGISTRANT_GROUPS))
    .action((group: RegistrantGroup | undefined, flags: Flags) =>
      asOperator(flags, (client) => list(client, group)),
    )

  for (const [name, step, description] of REVIEWS) {
    subcommand(name, description)
      .argument('<email>', 'the e-mail address of the account')
      .action((email: string, flags: Flags) =>
        asOperator(flags, async (client) => {
          const { id, revision } = await findProfessional(client, email)
          console.log(describe(await must(client.operator[step]({ accountId: id, revision }))))
        }),
      )
  }

  subcommand(
    'reset-second-factor',
    "remove a professional's or an operator's second factor, and sign them out",
  )
    .argument('<email>', 'the e-mail address of the account')
    .action((email: string, flags: Flags) => asOperator(flags, (client) => resetSecondFactor(client, email)))
  return professionals
}

async function resetSecondFactor(client: Client, typed: string): Promise<void> {
  const email = typed.trim().toLowerCase()
  const result = await client.secondFactor.reset({ email })
  if (!result.ok && (result.code === 'not_found' || result.code === 'invalid'))
    throw new StartupError(`No account has the e-mail address ${email}.`)
  const { hadOne } = await must(Promise.resolve(result))
  console.log(
    hadOne
      ? `${email} is signed out everywhere, and can sign in with their password alone.`
      : `${email} has no second factor. Nothing was changed.`,
  )
}

async function list(client: Client, group: RegistrantGroup | undefined): Promise<void> {
  let after: string | null = null
  do {
    const page: { items: RegistrantView[]; next: string | null } = await must(
      client.operator.search({ group, after }),
    )
    for (const registrant of page.items) console.log(describe(registrant))
    if (!after && page.items.length === 0) console.error('Nobody.')
    after = page.next
  } while (after)
}

export async function findProfessional(client: Client, typed: string): Promise<RegistrantView> {
  const email = typed.trim().toLowerCase()
  const registrant = (await must(client.operator.search({ q: email }))).items.find(
    (one) => one.email === email,
  )
  if (!registrant) throw new StartupError(`No professional has the e-mail address ${email}.`)
  return registrant
}

/** One line, with tabs between its columns. */
function describe(registrant: RegistrantView): string {
  const identity = (one: Identity): string[] => [
    `${one.firstName} ${one.lastName}`,
    one.profession,
    one.professionalId,
  ]
  const { status, email, emailConfirmed, idFailsCheck, requestedIdentity } = registrant
  const notes = [
    !emailConfirmed && 'e-mail not confirmed',
    idFailsCheck && 'ID fails its check digit',
    describeCheck(registrant.directory),
    requestedIdentity && `asks to become ${identity(requestedIdentity).join(', ')}`,
    registrant.requestedDirectory && `for that change, ${describeCheck(registrant.requestedDirectory)}`,
  ]
  return [status, email, ...identity(registrant), notes.filter(Boolean).join('; ')].join('\t').trimEnd()
}

function describeCheck({ verdict, entries, importedAt }: DirectoryCheck): string {
  if (!importedAt) return 'no directory imported'
  const listed = entries.map((entry) => `${entry.lastName} ${entry.firstName}, ${entry.professionLabel}`)
  const said = `directory of ${importedAt.slice(0, 10)}: ${verdict.replace('_', ' ')}`
  return listed.length > 0 ? `${said} (${listed.join(' / ')})` : said
}
