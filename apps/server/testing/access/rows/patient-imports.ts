import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { OWNER, type Rows, VERIFIED } from '../answers'

const listOf = (name: string) => Buffer.from(`Nom;Prénom;Naissance;Sexe\n${name};Louis;12/03/1952;M\n`)

export const rows: Rows = {
  'patientImports.run': [VERIFIED, () => ({}), listOf('Martin')],
  'patientImports.progress': [
    OWNER,
    async ({ requester }) => {
      const importId = randomUUID()
      await must(requester.patientImports.run({ importId }, listOf(`Martin ${importId}`)))
      return { importId }
    },
  ],
}
