import { accounts } from './001-accounts'
import { patientsAndActs } from './002-patients-and-acts'
import { networksAndChat } from './003-networks-and-chat'
import { consultations } from './004-consultations'
import { memberOrder } from './005-member-order'
import { pushes } from './006-pushes'
import { secondFactor } from './007-second-factor'
import { directory } from './008-directory'
import { patientImports } from './009-patient-imports'
import { clinicalLoop } from './010-clinical-loop'
import { accessLog } from './011-exports'
import { sharedCalls } from './012-shared-calls'
import { billing } from './013-billing'
import { formerMembers } from './014-former-members'
import { runningJobs } from './015-running-jobs'
import { formerNetworkNames } from './016-former-network-names'

/** Run in the order of their names. A released migration is never edited. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-patients-and-acts': patientsAndActs,
  '003-networks-and-chat': networksAndChat,
  '004-consultations': consultations,
  '005-member-order': memberOrder,
  '006-pushes': pushes,
  '007-second-factor': secondFactor,
  '008-directory': directory,
  '009-patient-imports': patientImports,
  '010-clinical-loop': clinicalLoop,
  '011-exports': accessLog,
  '012-shared-calls': sharedCalls,
  '013-billing': billing,
  '014-former-members': formerMembers,
  '015-running-jobs': runningJobs,
  '016-former-network-names': formerNetworkNames,
}
