import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { must } from '@telemed/client/result'
import { csv } from '#testing/lists'
import { handOver, telemed } from '#testing/processes/process'
import { expect, test } from '#testing/test'

test('the command previews and imports for an owner, with the server stopped or running', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const pending = await clinic.professional('zoe', { status: 'pending' })
  const path = join(clinic.storage.dataDir, 'list.csv')
  writeFileSync(path, csv('Surname,Called,DOB,Sex', 'Roux,Léa,04/05/1970,F', 'Petit,Sam\x1b[2J,01/02/2003,M'))
  const command = (owner, ...options) =>
    telemed(clinic.storage, ['import-patients', path, '--owner', owner.email, ...options])
  const settled = ['--columns', 'firstName:B', '--date-order', 'mdy']

  await handOver(clinic, async (start) => {
    const preview = await command(gp, ...settled, '--dry-run')
    expect(preview.stdout).toMatch(
      /B +Called +firstName\n.*Dates: month first.*Row 3, left out.*Would be added: 1\./s,
    )
    expect(preview.stdout).not.toContain('\x1b')
    expect(preview.code).toBe(2)

    await start()
    writeFileSync(path, csv('Surname,First name,DOB,Sex', 'Roux,Léa,04/05/1970,F'))
    expect(await command(gp)).toMatchObject({ code: 2, stdout: expect.stringContaining('(--date-order)') })
    expect(await command(gp, ...settled)).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('Added: 1.'),
    })
    expect(await command(pending)).toMatchObject({ code: 1, stderr: expect.stringContaining('not verified') })
  })

  const { items } = await must(gp.patients.search())
  expect(items).toMatchObject([{ lastName: 'Roux', birthDate: '1970-04-05' }])
  const trail = clinic.server.services.db.selectFrom('auditEvents').where('patientId', '=', items[0].id)
  expect(await trail.select(['action', 'actorId', 'accountId']).execute()).toEqual([
    { action: 'patient_imported', actorId: '00000000-0000-0000-0000-000000000000', accountId: gp.id },
  ])
})
