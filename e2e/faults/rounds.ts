import assert from 'node:assert'
import { setTimeout as sleep } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'

import type { Inspection, Step } from '../../src/tests/faults/steps'
import type { Chance } from './chance'
import { after, type Model } from './model'
import { importStep, nextStep } from './nextStep'
import { type DiskFault, Killed, type Rig } from './rig'

/** A fault gets this many steps in which to strike. */
const MAX_STEPS = 25

/** A save is some tens of writes, and an import or a package some hundreds. */
const WRITE_SPANS = [60, 200, 200, 600]

export type Fault = DiskFault | 'kill' | 'engineKill' | 'secondTab' | 'inMerge'

export interface Tally {
  acknowledged: number
  /** Refused or cut off by a fault, by kind of step. */
  interrupted: Record<string, number>
}

/** One device through many rounds, with what must be on it. Any method throws when something is lost. */
export class Trial {
  private model: Model = { seen: {} }
  /** A step that was never acknowledged: it may have happened, but then wholly. */
  private inDoubt: Step | null = null
  lastStep: Step | null = null

  constructor(
    private readonly rig: Rig,
    private readonly chance: Chance,
    private readonly tally: Tally,
    private readonly brokenCommit: boolean
  ) {}

  async start() {
    await this.rig.launch()
    await this.rig.call('start', { brokenCommit: this.brokenCommit })
  }

  /** Some work, the fault, more work if the app is still there, and then a kill and a restart. */
  async round(fault: Fault) {
    await this.work(this.chance.below(4))
    if (fault === 'kill') await this.cutShort(() => this.rig.kill())
    else if (fault === 'engineKill') await this.killEngine()
    else if (fault === 'secondTab') await this.useSecondTab()
    else if (fault === 'inMerge') await this.spoilMerge()
    else
      await this.spoilDisk(
        fault,
        1 + this.chance.below(this.chance.pick(WRITE_SPANS))
      )

    await this.rig.kill()
    await this.start()
    await this.verify()
  }

  /** Gives the reason if the app refused the step. */
  private async attempt(step = nextStep(this.model, this.chance)) {
    this.inDoubt = this.lastStep = step
    const refusal = await this.rig.call<string | null>('perform', step)
    if (refusal === null) {
      this.model = after(this.model, step)
      this.inDoubt = null
      this.tally.acknowledged++
    }
    return refusal
  }

  private async work(steps: number) {
    for (let step = 0; step < steps; step++) {
      assert.equal(
        await this.attempt(),
        null,
        'A step failed with no fault in force'
      )
    }
  }

  private async verify() {
    const { seen, faults } = await this.rig.call<Inspection>('inspect')
    assert.deepEqual(faults, [])
    if (this.inDoubt) {
      const done = after(this.model, this.inDoubt)
      if (isDeepStrictEqual(seen, done.seen)) this.model = done
      const { interrupted } = this.tally
      interrupted[this.inDoubt.do] = (interrupted[this.inDoubt.do] ?? 0) + 1
      this.inDoubt = null
    }
    assert.deepStrictEqual(seen, this.model.seen)
  }

  /** Works until `end`, which comes at a random moment, makes a step fail to answer. */
  private async cutShort<Result>(end: () => Promise<Result>) {
    let isOver = false
    const ended = sleep(this.chance.spread(600)).then(
      () => ((isOver = true), end())
    )
    try {
      while (!isOver) await this.work(1)
    } catch (error) {
      if (!isOver || error instanceof assert.AssertionError) throw error
    } finally {
      await ended
    }
    return ended
  }

  /** The switch to a merge's files is a few writes among thousands, so chance alone would rarely hit it. */
  private async spoilMerge() {
    const { chance } = this
    for (;;) {
      const steps = Array.from({ length: 12 }, () =>
        nextStep(this.model, chance)
      )
      const step =
        steps.find(({ do: kind }) =>
          ['handOut', 'merge', 'undoMerge'].includes(kind)
        ) ?? steps[0]
      if (step.do !== 'merge' && step.do !== 'undoMerge') {
        assert.equal(await this.attempt(step), null)
        continue
      }
      if (step.do === 'merge') await this.rig.call('previewMerge', step)
      const nth = 1 + chance.below(step.do === 'merge' ? 80 : 200)
      return this.spoilDisk(
        chance.pick(['failedWrite', 'killInWrite']),
        nth,
        step
      )
    }
  }

  private async spoilDisk(fault: DiskFault, nth: number, first?: Step) {
    const { rig, chance } = this
    await rig.spoilDisk(fault, nth, chance.fraction())
    let refusal: string | null
    try {
      refusal = await this.attempt(first)
      for (let step = 1; step < MAX_STEPS && refusal === null; step++)
        refusal = await this.attempt()
    } catch (error) {
      await rig.mendDisk()
      if (error instanceof Killed) return
      throw error
    }
    const struck = await rig.mendDisk()
    assert(
      refusal === null || struck !== false,
      `A step failed before the fault struck: ${refusal}`
    )
    // Half of the time the user gives up and the app is killed. Otherwise it must carry on.
    if (chance.below(2) === 0) return
    await this.verify()
    await this.work(2)
  }

  private async killEngine() {
    while (Object.keys(this.model.seen).length !== 1) await this.work(1)
    const [project] = Object.keys(this.model.seen)
    const importing = this.attempt(importStep(project, this.chance))
    await sleep(this.chance.below(250))
    while (
      (await Promise.race([
        importing.then(() => 1),
        this.rig.call<number>('killEngine')
      ])) === 0
    )
      await sleep(5)
    await importing
    await this.verify()
    await this.work(2)
  }

  private async useSecondTab() {
    const handOver = await this.rig.openSecondTab!()
    await this.work(2)
    assert(
      await this.cutShort(handOver),
      'The second tab did not wait for the first'
    )
    await this.verify()
    await this.work(2)
  }
}
