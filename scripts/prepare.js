// npm runs this to pack Telemed and to install it from git, but also after each install in a checkout.
import { execFileSync } from 'node:child_process'
import { realpathSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

const root = realpathSync(fileURLToPath(new URL('..', import.meta.url)))
const { npm_command: command, npm_config_local_prefix: project, npm_config_global: isGlobal } = process.env

// An install from git comes here twice: for the clone's own packages, and then for the project that asked.
const isForItself = project && realpathSync(project) === root && isGlobal !== 'true'
if (!isForItself || ['pack', 'publish', 'link'].includes(command)) {
  // Standard output is npm's, where `npm pack` prints the name of its file.
  execFileSync('npm', ['run', 'build'], {
    cwd: root,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' },
  })
}
