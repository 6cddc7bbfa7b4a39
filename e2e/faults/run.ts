// npm run test:faults -- [--rounds N] [--seed TEXT] [--adapter phone|browser] [--broken-commit] [--bail]
import { parseArgs } from 'node:util'

import { createBrowserRig } from './browserRig'
import { createChance } from './chance'
import { createPhoneRig } from './phoneRig'
import type { Rig } from './rig'
import { type Fault, type Tally, Trial } from './rounds'

const FAULTS: Fault[] = [
  'failedWrite',
  'kill',
  'fullDisk',
  'killInWrite',
  'engineKill',
  'secondTab',
  'inMerge',
  'failedWrite',
  'killInWrite'
]
const RIGS: Record<string, () => Promise<Rig>> = {
  phone: createPhoneRig,
  browser: createBrowserRig
}
const REPORT_LENGTH = 1500

const { values: options } = parseArgs({
  options: {
    rounds: { type: 'string', default: '20' },
    seed: { type: 'string', default: '1' },
    adapter: { type: 'string' },
    'broken-commit': { type: 'boolean', default: false },
    bail: { type: 'boolean', default: false }
  }
})
const rounds = Number(options.rounds)
const adapters = options.adapter ? [options.adapter] : Object.keys(RIGS)
if (
  !Number.isInteger(rounds) ||
  rounds < 1 ||
  !adapters.every(name => name in RIGS)
) {
  console.error(
    '--rounds takes a whole number from 1, and --adapter takes phone or browser.'
  )
  process.exit(2)
}

let played = 0
/** Rounds that lost or broke anything. After one, the device starts afresh. */
let lost = 0

const runOn = async (adapter: string, count: number) => {
  const rig = await RIGS[adapter]()
  const chance = createChance(`${options.seed}/${adapter}`)
  const faults = FAULTS.filter(
    fault => fault !== 'secondTab' || rig.openSecondTab
  )
  const tally: Tally = { acknowledged: 0, interrupted: {} }
  let trial: Trial | null = null

  try {
    for (let round = 0; round < count && !(options.bail && lost > 0); round++) {
      played++
      const fault = faults[round % faults.length]
      try {
        if (!trial)
          await (trial = new Trial(
            rig,
            chance,
            tally,
            options['broken-commit']
          )).start()
        await trial.round(fault)
      } catch (error) {
        lost++
        console.log(
          `${adapter}, round ${round + 1} (${fault}), last step ${JSON.stringify(trial?.lastStep)}`
        )
        console.log(String(error).slice(0, REPORT_LENGTH))
        trial = null
        await rig.mendDisk().catch(() => undefined)
        await rig.wipe()
      }
      if ((round + 1) % 25 === 0)
        console.log(`${adapter}: ${round + 1} of ${count}`)
    }
  } finally {
    await rig.dispose()
  }
  const interrupted = Object.entries(tally.interrupted).map(
    ([step, times]) => `${step} ${times}`
  )
  console.log(
    `${adapter}: ${tally.acknowledged} steps acknowledged; interrupted: ${interrupted.sort().join(', ')}`
  )
}

const shareOf = (index: number) => Math.ceil((rounds - index) / adapters.length)
await Promise.all(
  adapters.map((adapter, index) => runOn(adapter, shareOf(index)))
)
console.log(`${played} rounds, ${lost} lost`)
process.exitCode = lost === 0 ? 0 : 1
