import { Command } from 'commander'
import { VERSION } from '#platform/installation'
import { backupCommand, rekeyCommand, restoreCommand, verifyCommand } from './backups'
import { demoCommand } from './demo'
import { doctorCommand } from './doctor'
import { importDirectoryCommand } from './import-directory'
import { importPatientsCommand } from './import-patients'
import { keyCommand } from './key'
import { fail } from './lifecycle'
import { professionalsCommand } from './professionals'
import { serveCommand } from './serve'
import { tariffsCommand } from './tariffs'

await new Command('telemed')
  .description('Telemedicine and care coordination for health professionals')
  .version(VERSION)
  .addCommand(serveCommand())
  .addCommand(demoCommand())
  .addCommand(doctorCommand())
  .addCommand(professionalsCommand())
  .addCommand(importDirectoryCommand())
  .addCommand(importPatientsCommand())
  .addCommand(tariffsCommand())
  .addCommand(backupCommand())
  .addCommand(restoreCommand())
  .addCommand(verifyCommand())
  .addCommand(keyCommand())
  .addCommand(rekeyCommand())
  .parseAsync()
  .catch(fail)
