import type {
  FeatureEdit,
  FeatureValues
} from '/app/domain/features/models/Feature'
import { commitEdits } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { readFeatureLayer } from '/app/domain/layers/services'
import { lockedKey } from '/app/domain/layers/services/lockedKey'
import {
  MOST_EDITS,
  type ProposedEdit
} from '/app/domain/plugins/models/Outcome'
import type { EditProposal } from '/app/domain/plugins/models/Proposal'
import { UserError } from '/errors/UserError'

import { checkedShape, checkedValue, fieldFinder } from './checkValues'
import { matchingEdits } from './matchingEdits'

type PlainEdit = Exclude<ProposedEdit, { where: string }>

const checkUnlocked = (layer: FeatureLayer): void => {
  if (!layer.editable) throw new UserError(lockedKey(layer))
}

const editChecker = ({
  table
}: FeatureLayer): ((edit: PlainEdit) => FeatureEdit) => {
  const findField = fieldFinder(table)
  return edit => {
    if (edit.action === 'delete') return edit
    if (edit.action === 'create' && table.parentLayerId)
      throw new UserError('plugins.edits.childTable')

    const props = Object.entries(edit.properties).map(([name, value]) => {
      const target = findField(name)
      return [target.field.id, checkedValue(target, value)] as const
    })
    const values: FeatureValues = { props: Object.fromEntries(props) }
    if (edit.geometry)
      values.geometry = checkedShape(table, edit.geometry, 'id' in edit)
    return edit.action === 'create'
      ? { action: 'create', values }
      : { action: 'update', id: edit.id, values }
  }
}

/** A later value wins, and a deletion wins over any. */
const combined = (
  earlier: FeatureEdit | undefined,
  later: FeatureEdit
): FeatureEdit => {
  if (earlier?.action === 'delete') return earlier
  if (!earlier || later.action === 'delete') return later
  const props = { ...earlier.values.props, ...later.values.props }
  return { ...later, values: { ...earlier.values, ...later.values, props } }
}

/** Turns what a plugin asks for into checked edits, one a feature. Every rule sees the layer as it is now. */
export const proposeEdits = async (
  layer: FeatureLayer,
  proposed: ProposedEdit[],
  signal: AbortSignal
): Promise<EditProposal> => {
  checkUnlocked(layer)
  const check = editChecker(layer)
  const byFeature = new Map<unknown, FeatureEdit>()
  for (const one of proposed) {
    const edits =
      'where' in one ? await matchingEdits(layer, one, signal) : [check(one)]
    for (const edit of edits) {
      const key = 'id' in edit ? edit.id : edit
      byFeature.set(key, combined(byFeature.get(key), edit))
    }
    if (byFeature.size > MOST_EDITS)
      throw new UserError('plugins.edits.tooMany', { limit: MOST_EDITS })
  }
  return { kind: 'edits', layer, edits: [...byFeature.values()] }
}

/** One step of undo. It is refused if the layer is no longer the one that the user saw. */
export const applyEdits = async (
  { layer, edits }: EditProposal,
  pluginName: string
): Promise<void> => {
  const now = await readFeatureLayer(layer.projectId, layer.id)
  checkUnlocked(now)
  if (now.table.revision !== layer.table.revision)
    throw new UserError('plugins.edits.stale')
  await commitEdits(layer, edits, {
    label: { key: 'plugins.edits.label', values: { name: pluginName } }
  })
}
