import { z } from 'zod'

import type { Connection } from '/app/domain/connections/models/Connection'
import {
  callConnection,
  readAnswer
} from '/app/domain/connections/services/callConnection'
import { listConnections } from '/app/domain/connections/services/connections'
import type { Inputs } from '/app/domain/tools/models/Param'
import type { Tool, ToolOutput } from '/app/domain/tools/models/Tool'
import { toolRunSchema } from '/app/domain/tools/models/ToolRun'
import { Cancelled, UserError } from '/errors/UserError'
import { cancellable } from '/libs/async/cancellable'
import { delay } from '/libs/async/delay'
import { partOf, type WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'
import { errorText, t } from '/locales/translate'

import { createdSchema, sendInputs } from './pythonInputs'

const POLL_MS = 400
const [SENT, COMPUTED, FETCHED] = [0.2, 0.8, 0.9]

const stateSchema = toolRunSchema
  .pick({ status: true, progress: true })
  .extend({ outputUrl: z.string().nullish(), error: z.string().nullish() })

/** Gives the address of the output. */
const follow = async (
  connection: Connection,
  runPath: string,
  { signal, onProgress }: WorkOptions
): Promise<URL> => {
  for (;;) {
    const { status, progress, outputUrl, error } = readAnswer(
      stateSchema,
      await callConnection(connection, runPath, { signal })
    )
    onProgress?.(progress / 100)
    if (status === 'done' && outputUrl)
      return new URL(outputUrl, `${connection.url}/`)
    if (status !== 'queued' && status !== 'running') {
      throw new UserError('services.connection.refused', {
        message: error ?? t('tools.errors.noOutput')
      })
    }
    await cancellable(delay(POLL_MS), signal)
  }
}

const fetchOutput = async (
  connection: Connection,
  address: URL,
  toPath: string,
  options: WorkOptions
): Promise<void> => {
  const url = new URL(connection.url).origin
  if (address.origin !== url) throw new UserError('tools.errors.foreignOutput')
  const path = `${address.pathname}${address.search}`
  await callConnection({ ...connection, url }, path, { ...options, toPath })
}

const readFeatures = async (
  path: string,
  options: WorkOptions
): Promise<ToolOutput> => {
  const { layers } = await engine
    .run(
      'importLayers',
      [{ name: 'output.gpkg', path }],
      { withoutPictures: true },
      options
    )
    .finally(() => files.remove(path))
  if (!layers[0]) throw new UserError('tools.errors.noOutput')
  return { features: layers[0] }
}

export const runInPython = async (
  tool: Tool,
  inputs: Inputs,
  options: WorkOptions
): Promise<ToolOutput> => {
  const [connection] = listConnections('python')
  if (!connection) throw new UserError('tools.errors.noPython')
  const path = stagingPath()
  const madeThere: (string | Promise<string>)[] = []
  try {
    const params = await sendInputs(connection, tool, inputs, {
      ...partOf(options, 0, SENT),
      onSent: inputId => madeThere.push(`/inputs/${inputId}`)
    })
    const run = callConnection(connection, '/run', {
      method: 'POST',
      body: { json: { toolId: tool.id, params } }
    }).then(answer => `/runs/${readAnswer(createdSchema, answer).id}`)
    // The request outlives a cancel, since only its answer names the run to stop.
    madeThere.push(run)
    const runPath = await cancellable(run, options.signal)
    const address = await follow(
      connection,
      runPath,
      partOf(options, SENT, COMPUTED)
    )
    await fetchOutput(
      connection,
      address,
      path,
      partOf(options, COMPUTED, FETCHED)
    )
  } catch (error) {
    await files.remove(path)
    if (error instanceof Cancelled) throw error
    throw new UserError('tools.errors.python', { reason: errorText(error) })
  } finally {
    // Stops the run and takes the user's data off the server, which also forgets it by itself.
    void Promise.allSettled(
      madeThere.map(async made =>
        callConnection(connection, await made, { method: 'DELETE' })
      )
    )
  }

  const isRaster = Object.values(tool.params)[0]?.kind === 'raster'
  return isRaster
    ? { geoTiff: { path, size: (await files.size(path)) ?? 0 } }
    : readFeatures(path, partOf(options, FETCHED, 1))
}
