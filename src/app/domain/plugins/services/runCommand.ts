import { isFeatureLayer } from '/app/domain/layers/models/Layer'
import { layerJobFile, listLayers } from '/app/domain/layers/services'
import type { Command, Input, Plugin } from '/app/domain/plugins/models/Plugin'
import type {
  RunControls,
  RunResult
} from '/app/domain/plugins/models/Proposal'
import type { AnsweredCall } from '/engine/jobs/types/plugins'
import { UserError } from '/errors/UserError'

import { addLayer, answerCall, carryOut } from './carryOut'
import { describeProject } from './describeProject'
import { mayUse } from './permissions'
import { timedPass } from './timedPass'

const MOST_CALLS = 10

export interface Invocation {
  projectId: string
  plugin: Plugin
  command: Command
  input: Input
}

/**
 * A job cannot wait for the app, and no worker should wait for a person. So a command stops at each
 * call to the outside, and starts again with all the answers so far.
 */
export const runCommand = async (
  { projectId, plugin, command, input }: Invocation,
  controls: RunControls
): Promise<RunResult> => {
  if (!plugin.enabled) throw new UserError('plugins.off')
  const run = { ...controls, plugin, projectId }
  const layers = (await listLayers(projectId)).filter(isFeatureLayer)
  const chosenIds = command.params.map(
    ({ id, type }) => type === 'layer' && input[id]
  )
  const readable = layers.filter(
    ({ id }) => mayUse(plugin, 'features') && chosenIds.includes(id)
  )
  const files = await Promise.all(readable.map(layerJobFile))
  const answered: AnsweredCall[] = []
  const params = {
    source: plugin.source,
    commandId: command.id,
    given: {
      input,
      project: describeProject(mayUse(plugin, 'layers') ? layers : []),
      startedAt: Date.now()
    },
    readable: readable.map(({ id, name, table }) => ({ ...table, id, name })),
    answered
  }

  for (;;) {
    const pass = await timedPass(
      files,
      params,
      plugin.timeLimitSeconds,
      controls.signal
    )
    if (pass.ended === 'returned') return carryOut(pass.outcome, run)
    if (pass.ended === 'madeLayer') return addLayer(pass.layer, run)
    if (answered.length === MOST_CALLS)
      throw new UserError('plugins.stopped.manyCalls', { limit: MOST_CALLS })
    const answer = JSON.stringify(await answerCall(pass.call, run))
    answered.push({ call: pass.call, answer })
  }
}
