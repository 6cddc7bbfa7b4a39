import type { z } from 'zod'

import { addImportedLayer, readFeatureLayer } from '/app/domain/layers/services'
import { callSchema, outcomeSchema } from '/app/domain/plugins/models/Outcome'
import type { Manifest } from '/app/domain/plugins/models/Plugin'
import type {
  RunControls,
  RunResult
} from '/app/domain/plugins/models/Proposal'
import { removeTree } from '/app/domain/storage/services/discards'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { Cancelled, UserError } from '/errors/UserError'
import { errorText, t } from '/locales/translate'

import { askModel } from './askModel'
import { checkPermission } from './permissions'
import { applyEdits, proposeEdits } from './proposedEdits'
import { firstIssue } from './readPlugin'
import { sendApproved } from './sendApproved'

/** One run of a command. */
export interface Run extends RunControls {
  plugin: Manifest
  projectId: string
}

const unusable = (reason: string): UserError =>
  new UserError('plugins.stopped.unusable', { reason })

const parsed = <Value>(schema: z.ZodType<Value>, json: string): Value => {
  const result = schema.safeParse(JSON.parse(json))
  if (!result.success) throw unusable(firstIssue(result.error))
  return result.data
}

export const answerCall = async (json: string, run: Run): Promise<unknown> => {
  const call = parsed(callSchema, json)
  checkPermission(run.plugin, call.to === 'model' ? 'model' : 'network')
  return call.to === 'model'
    ? askModel(call, run)
    : sendApproved(call.url, call.body, run)
}

export const addLayer = async (
  layer: ImportedLayer,
  { plugin, projectId, approve }: Run
): Promise<RunResult> => {
  try {
    checkPermission(plugin, 'edit')
    await approve({ kind: 'layer', layer })
  } catch (error) {
    await removeTree(layer.database.path)
    throw error
  }
  return {
    kind: 'added',
    layer: await addImportedLayer(projectId, layer, plugin.name)
  }
}

export const carryOut = async (
  json: string,
  { plugin, projectId, approve, signal }: Run
): Promise<RunResult> => {
  const outcome = parsed(outcomeSchema, json)
  if (outcome.type === 'message') return { kind: 'message', text: outcome.text }

  if (outcome.type === 'sql') {
    checkPermission(plugin, 'sql')
    await approve({ kind: 'sql', sql: outcome.sql })
    return { kind: 'sql', sql: outcome.sql }
  }

  checkPermission(plugin, 'edit')
  const proposal = await readFeatureLayer(projectId, outcome.layerId)
    .then(layer => proposeEdits(layer, outcome.edits, signal))
    .catch((error: unknown) => {
      throw error instanceof Cancelled ? error : unusable(errorText(error))
    })
  const { layer, edits } = proposal
  if (edits.length === 0)
    return { kind: 'message', text: t('plugins.edits.none') }
  await approve(proposal)
  await applyEdits(proposal, plugin.name)
  return { kind: 'edited', layer, count: edits.length }
}
