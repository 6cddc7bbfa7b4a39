import { isDeepStrictEqual } from 'node:util'

import { mateOf, type Step } from '../../src/tests/faults/steps'
import type { Chance } from './chance'
import { after, type Model } from './model'

const MAX_LAYERS = 3

/** A step that is listed twice is twice as likely. */
type Options = (Step | false | undefined | '')[]

export const importStep = (project: string, chance: Chance): Step => ({
  do: 'import',
  project,
  layer: `layer${chance.serial()}`,
  count: chance.spread(400)
})

const layerSteps = (
  { seen }: Model,
  project: string,
  chance: Chance
): Options => {
  const layers = Object.keys(seen[project])
  const additions: Options =
    layers.length < MAX_LAYERS
      ? [
          { do: 'createLayer', project, layer: `layer${chance.serial()}` },
          importStep(project, chance)
        ]
      : []
  if (layers.length === 0) return additions

  const at = { project, layer: chance.pick(layers) }
  const { fields, features, drafts } = seen[project][at.layer]
  const names = Object.keys(features).slice(0, 6)
  const [field, name, draft] = [
    chance.pick(fields),
    chance.pick(names),
    chance.pick(Object.keys(drafts))
  ]
  const serial = chance.serial()
  // Exact in the index's 32-bit floats, and never the same twice.
  const [value, x] = [`value${serial}`, -serial / 1024]

  const collect: Step = draft
    ? { do: 'collect', ...at, name: draft, x }
    : { do: 'draft', ...at, name: `point${serial}` }
  const edit: Options[number] = field &&
    name && {
      do: 'edit',
      ...at,
      names: [...new Set([name, chance.pick(names)])],
      field,
      value,
      x
    }
  return [
    ...additions,
    ...Array<Step>(6).fill(collect),
    edit,
    edit,
    name && { do: 'delete', ...at, name },
    { do: 'addField', ...at, field: `field${serial}` },
    field && { do: 'setField', ...at, field, value },
    field && { do: 'renameField', ...at, field, value: `field${serial}` },
    fields.length > 1 && { do: 'deleteField', ...at, field },
    chance.below(2) === 0 && { do: 'removeLayer', ...at }
  ]
}

const only = (options: Options, kinds: Step['do'][]): Options =>
  options.filter(step => step && kinds.includes(step.do))

const stepsWhileShared = (
  model: Model,
  { project, beforeMerge }: NonNullable<Model['shared']>,
  chance: Chance
): Options => {
  const leave: Step = { do: 'deleteProject', project: mateOf(project) }
  if (beforeMerge) return [leave, leave, { do: 'undoMerge', project }]

  const common: Step['do'][] = ['draft', 'collect', 'edit', 'setField']
  return [
    ...only(layerSteps(model, project, chance), common),
    ...only(layerSteps(model, mateOf(project), chance), [
      ...common,
      'delete',
      'addField',
      'createLayer',
      'import'
    ]),
    ...Array<Step>(6).fill({
      do: 'merge',
      project,
      changesOnly: chance.below(2) === 0
    })
  ]
}

const options = (model: Model, chance: Chance): Options => {
  const { seen, shared, lastEdit } = model
  const [project] = Object.keys(seen)
  if (!project)
    return [{ do: 'createProject', project: `project${chance.serial()}` }]
  if (shared) return stepsWhileShared(model, shared, chance)
  return [
    ...layerSteps(model, project, chance),
    lastEdit && { do: 'undo', project, layer: lastEdit.layer },
    { do: 'handOut', project },
    chance.below(3) === 0 && { do: 'deleteProject', project }
  ]
}

/** Always one that shows, so that a look at the data tells whether it happened. */
export const nextStep = (model: Model, chance: Chance): Step => {
  for (;;) {
    const step = chance.pick(options(model, chance).filter(Boolean) as Step[])
    if (!isDeepStrictEqual(after(model, step).seen, model.seen)) return step
  }
}
