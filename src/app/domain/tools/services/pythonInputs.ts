import { z } from 'zod'

import type { Connection } from '/app/domain/connections/models/Connection'
import {
  callConnection,
  readAnswer
} from '/app/domain/connections/services/callConnection'
import { writeLayer } from '/app/domain/exporting/services/exportLayer'
import { discardStaged } from '/app/domain/importing/services/archives'
import {
  type Field,
  isFeatureLayer,
  type Layer
} from '/app/domain/layers/models/Layer'
import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { withGeoTiff } from '/app/domain/rasters/services/exportRaster'
import type { Inputs, ParamValues } from '/app/domain/tools/models/Param'
import type { Tool } from '/app/domain/tools/models/Tool'
import { partOf, type WorkOptions } from '/libs/async/work'

/** A large layer on a slow line. The user can cancel. */
const UPLOAD_TIMEOUT_MS = 3_600_000

export const createdSchema = z.object({ id: z.string().regex(/^[\w-]+$/) })

const sendLayer = async (
  connection: Connection,
  layer: Layer,
  options: WorkOptions
): Promise<string> => {
  const send = async (path: string): Promise<string> => {
    const answer = await callConnection(connection, '/inputs', {
      method: 'POST',
      body: { path },
      signal: options.signal,
      timeoutMs: UPLOAD_TIMEOUT_MS
    })
    return readAnswer(createdSchema, answer).id
  }
  if (!isFeatureLayer(layer))
    return withGeoTiff(layer as RasterLayer, send, options)
  const whereSql = layer.table.filter?.sql
  const file = await writeLayer(layer, { format: 'gpkg', whereSql }, options)
  return send(file.path).finally(() => discardStaged([file]))
}

/** Sends the layers, and gives the parameters as the engine takes them. `onSent` hears each input's id. */
export const sendInputs = async (
  connection: Connection,
  tool: Tool,
  inputs: Inputs,
  options: WorkOptions & { onSent: (inputId: string) => void }
): Promise<ParamValues> => {
  const params: ParamValues = { ...inputs }
  const layerNames: string[] = []
  for (const [name, { kind }] of Object.entries(tool.params)) {
    if (kind === 'features' || kind === 'raster') layerNames.push(name)
    if (kind === 'field')
      params[name] = (inputs[name] as Field | null)?.name ?? null
  }
  for (const [index, name] of layerNames.entries()) {
    const { length } = layerNames
    const part = partOf(options, index / length, (index + 1) / length)
    const input = await sendLayer(connection, inputs[name] as Layer, part)
    options.onSent(input)
    params[name] = { input }
  }
  return params
}
