// What each step should leave behind, worked out with none of the app's code.
import {
  FIRST_FIELD,
  importedNames,
  mateOf,
  type Seen,
  type SeenLayer,
  type SeenProject,
  type Step
} from '../../src/tests/faults/steps'

export interface Model {
  seen: Seen
  /** While a teammate has a copy: the project as it was handed out, and as it was before their work was merged. */
  shared?: { project: string; base: SeenProject; beforeMerge?: SeenProject }
  /** Set when the last step was an edit. */
  lastEdit?: { project: string; layer: string; before: SeenLayer }
}

const emptyLayer = (): SeenLayer => ({
  fields: [FIRST_FIELD],
  features: {},
  drafts: {}
})

const withoutDrafts = (project: SeenProject): SeenProject =>
  Object.fromEntries(
    Object.entries(structuredClone(project)).map(([name, layer]) => [
      name,
      { ...layer, drafts: {} }
    ])
  )

/** No value is ever given twice, so a difference from the base is an edit. In a conflict the teammate wins. */
const mergeInto = (
  mine: SeenProject,
  base: SeenProject,
  mate: SeenProject
): void => {
  for (const [name, theirs] of Object.entries(withoutDrafts(mate))) {
    const [layer, old] = [(mine[name] ??= theirs), base[name]]
    if (!old) continue
    layer.fields = theirs.fields
    for (const key of Object.keys(old.features))
      if (!theirs.features[key]) Reflect.deleteProperty(layer.features, key)
    for (const [key, feature] of Object.entries(theirs.features)) {
      const [own, was] = [
        (layer.features[key] ??= feature),
        old.features[key] ?? feature
      ]
      if (feature.x !== was.x) own.x = feature.x
      for (const [field, value] of Object.entries(feature.values))
        if (value !== was.values[field]) own.values[field] = value
    }
  }
}

const editLayer = (layer: SeenLayer, step: Step): void => {
  const features = Object.values(layer.features)
  switch (step.do) {
    case 'collect':
      Reflect.deleteProperty(layer.drafts, step.name)
      layer.features[step.name] = { x: step.x, values: {}, photos: [step.name] }
      break
    case 'edit':
      for (const name of step.names) {
        layer.features[name].x = step.x
        layer.features[name].values[step.field] = step.value
      }
      break
    case 'delete':
      Reflect.deleteProperty(layer.features, step.name)
      break
    case 'addField':
      layer.fields.push(step.field)
      break
    case 'setField':
      for (const { values } of features) values[step.field] = step.value
      break
    case 'renameField':
    case 'deleteField': {
      const names = step.do === 'renameField' ? [step.value] : []
      layer.fields.splice(layer.fields.indexOf(step.field), 1, ...names)
      for (const { values } of features.filter(
        feature => step.field in feature.values
      )) {
        for (const name of names) values[name] = values[step.field]
        Reflect.deleteProperty(values, step.field)
      }
    }
  }
}

export const after = (model: Model, step: Step): Model => {
  const { lastEdit, ...next } = structuredClone(model)
  const { seen, shared } = next
  const project = seen[step.project]

  switch (step.do) {
    case 'createProject':
      seen[step.project] = {}
      return next
    case 'deleteProject':
      Reflect.deleteProperty(seen, step.project)
      return { seen }
    case 'handOut':
      seen[mateOf(step.project)] = withoutDrafts(project)
      return {
        seen,
        shared: { project: step.project, base: withoutDrafts(project) }
      }
    case 'merge':
      shared!.beforeMerge = structuredClone(project)
      mergeInto(project, shared!.base, seen[mateOf(step.project)])
      return next
    case 'undoMerge':
      seen[step.project] = shared!.beforeMerge!
      return { seen, shared: { ...shared!, beforeMerge: undefined } }
    case 'createLayer':
      project[step.layer] = emptyLayer()
      return next
    case 'import': {
      const features = importedNames(step.layer, step.count).map(
        (name, index) => [
          name,
          { x: index % 100, values: { [FIRST_FIELD]: 'imported' }, photos: [] }
        ]
      )
      project[step.layer] = {
        ...emptyLayer(),
        features: Object.fromEntries(features)
      }
      return next
    }
    case 'removeLayer':
      Reflect.deleteProperty(project, step.layer)
      return next
    case 'draft':
      project[step.layer].drafts[step.name] = step.name
      return next
    case 'undo':
      project[step.layer] = {
        ...lastEdit!.before,
        drafts: project[step.layer].drafts
      }
      return next
    default: {
      const before = structuredClone(project[step.layer])
      editLayer(project[step.layer], step)
      return {
        ...next,
        lastEdit: { project: step.project, layer: step.layer, before }
      }
    }
  }
}
