import { Option } from 'commander'

/** The help alone names the default: as Commander's own, it would hide the environment's setting. */
export function dataOption(usual = './data'): Option {
  return new Option('--data <dir>', `the data folder (default: ${usual})`)
}
