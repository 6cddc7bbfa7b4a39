import { readFileSync } from 'node:fs'
import path from 'node:path'

import { unpackArchives } from '/app/domain/importing/services/archives'
import { planImport } from '/app/domain/importing/services/plan'
import { runImport } from '/app/domain/importing/services/runImport'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { readLayer } from '/app/domain/layers/services'
import type { ToolRequest } from '/app/domain/tools/models/ToolRun'
import { runTool } from '/app/domain/tools/services/runTool'
import { readWkt } from '/geo/geometry/wkt'
import type { Geometry } from '/geo/types'
import { files } from '/libs/files'
import { allFeatures } from '/tests/survey'

const addFiles = async (
  projectId: string,
  contents: [name: string, bytes: Uint8Array][]
): Promise<FeatureLayer> => {
  const picked = contents.map(([name]) => ({
    name,
    path: `staging/in/${name}`
  }))
  for (const [index, [, bytes]] of contents.entries())
    await files.write(picked[index]!.path, bytes)
  const plan = await planImport(await unpackArchives(picked, {}), {})
  const { layers } = await runImport(projectId, plan, {})
  return layers[0] as FeatureLayer
}

export const addLayerFiles = (
  projectId: string,
  paths: string[]
): Promise<FeatureLayer> =>
  addFiles(
    projectId,
    paths.map(file => [path.basename(file), readFileSync(file)])
  )

/** A layer in WGS 84, from each feature's WKT and values. */
export const addShapes = (
  projectId: string,
  name: string,
  rows: [wkt: string | null, values?: object][]
): Promise<FeatureLayer> => {
  const features = rows.map(([wkt, properties = {}]) => ({
    type: 'Feature',
    geometry: wkt && readWkt(wkt)!.geometry,
    properties
  }))
  const text = JSON.stringify({ type: 'FeatureCollection', features })
  return addFiles(projectId, [[`${name}.geojson`, Buffer.from(text)]])
}

export const fieldId = ({ table }: FeatureLayer, name: string): string =>
  table.fields.find(field => field.name === name)!.id

/** The layer that a run makes. Throws what a failed one says. */
export const toolOutput = async (
  projectId: string,
  request: ToolRequest
): Promise<FeatureLayer> => {
  const { outputLayerId, error } = await runTool(projectId, request)
  if (!outputLayerId) throw new Error(error!)
  return (await readLayer(projectId, outputLayerId)) as FeatureLayer
}

/** Each feature's values by field name, with its `geometry`. */
export const rowsOf = async (
  layer: FeatureLayer
): Promise<({ geometry: Geometry } & Record<string, any>)[]> =>
  (await allFeatures(layer)).map(({ geometry, props }) => ({
    ...Object.fromEntries(
      layer.table.fields.map(({ id, name }) => [name, props[id]])
    ),
    geometry: geometry!
  }))
