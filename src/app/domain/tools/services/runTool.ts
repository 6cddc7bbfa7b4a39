import { v4 as uuid } from 'uuid'

import type { Layer } from '/app/domain/layers/models/Layer'
import { listLayers } from '/app/domain/layers/services'
import type { ToolRequest, ToolRun } from '/app/domain/tools/models/ToolRun'
import { Cancelled, UserError } from '/errors/UserError'
import { freeName } from '/geo/gpkg/freeName'
import type { WorkOptions } from '/libs/async/work'
import { errorText, messageText, t } from '/locales/translate'

import { addOutput } from './addOutput'
import { toolById } from './catalog'
import { runInPython } from './pythonRun'
import { readInputs } from './readInputs'
import { recordEnd, recordStart } from './toolRuns'

const makeLayer = async (
  projectId: string,
  { toolId, params, location }: ToolRequest,
  options: WorkOptions
): Promise<Layer> => {
  const tool = toolById(toolId)
  const layers = await listLayers(projectId)
  const { inputs, problems } = readInputs(tool, params, layers)
  for (const [name, { label }] of Object.entries(tool.params)) {
    const problem = problems[name]
    if (!problem) continue
    throw new UserError('tools.errors.badParam', {
      label: t(label),
      problem: messageText(problem)
    })
  }

  const output = await (location === 'python'
    ? runInPython(tool, inputs, options)
    : tool.onDevice(inputs, options))
  const first = Object.values(inputs)[0] as Layer
  const name = freeName(
    t('tools.outputName', { layer: first.name, tool: t(tool.name) }),
    new Set(layers.map(layer => layer.name.toLowerCase()))
  )
  const { signal } = options
  return addOutput(tool, output, { projectId, name, signal })
}

/** Runs a tool and records the run, which it gives back done, failed or cancelled. */
export const runTool = async (
  projectId: string,
  request: ToolRequest,
  { signal, onProgress }: WorkOptions = {}
): Promise<ToolRun> => {
  const started: ToolRun = {
    ...request,
    id: uuid(),
    status: 'running',
    progress: 0,
    outputLayerId: null,
    error: null,
    startedAt: new Date().toISOString()
  }
  await recordStart(projectId, started)

  let progress = 0
  const ending = await makeLayer(projectId, request, {
    signal,
    onProgress: fraction => {
      progress = Math.min(100, Math.round(100 * fraction))
      onProgress?.(fraction)
    }
  }).then(
    (layer): Partial<ToolRun> => ({
      status: 'done',
      progress: 100,
      outputLayerId: layer.id
    }),
    (error: unknown): Partial<ToolRun> =>
      error instanceof Cancelled || signal?.aborted
        ? { status: 'cancelled', progress }
        : { status: 'failed', progress, error: errorText(error) }
  )
  const ended = { ...started, ...ending }
  await recordEnd(projectId, ended)
  return ended
}
