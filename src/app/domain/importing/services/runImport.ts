import { announceAfter } from '/app/domain/changes/services/changeEvents'
import {
  dropImportPictures,
  keepImportPicture,
  showImportPicture
} from '/app/domain/drawing/services/importPictures'
import type { ImportPlan } from '/app/domain/importing/models/ImportPlan'
import { chosenSources } from '/app/domain/importing/services/questions'
import type { Layer } from '/app/domain/layers/models/Layer'
import {
  addImportedLayer,
  listLayers,
  removeLayer
} from '/app/domain/layers/services'
import { styleForNewLayer } from '/app/domain/styling/services'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { Cancelled, type Message } from '/errors/UserError'
import type { WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'

export interface ImportOutcome {
  layers: Layer[]
  warnings: Message[]
  /** The map has shown it since early in the import, and the user may be exploring it. */
  isInView?: boolean
}

const addLayer = async (
  projectId: string,
  imported: ImportedLayer,
  sourceName: string,
  others: Layer[]
): Promise<Layer> => {
  const style = styleForNewLayer(
    imported.geometryFamily,
    others,
    imported.fields
  )
  const { overview, ...described } = imported
  const layer = await addImportedLayer(projectId, described, sourceName, {
    style
  })
  await keepImportPicture(layer, overview)
  return layer
}

/** Adds every chosen layer, or none. */
export const runImport = async (
  projectId: string,
  plan: ImportPlan,
  controls: WorkOptions
): Promise<ImportOutcome> => {
  const sources = chosenSources(plan)
  const requests = sources.map(({ fileName, chosenLayers, options }) => ({
    fileName,
    layerNames: chosenLayers,
    options
  }))
  const sourceNames = sources.flatMap(({ fileName, chosenLayers }) =>
    chosenLayers.map(() => fileName)
  )
  const added: Layer[] = []
  try {
    const { layers } = await engine.run(
      'importLayers',
      plan.files,
      { requests },
      {
        ...controls,
        onEvent: ({ picture }) => showImportPicture(projectId, picture)
      }
    )
    const earlier = await listLayers(projectId)
    await announceAfter(async () => {
      for (const [index, imported] of layers.entries()) {
        if (controls.signal?.aborted) throw new Cancelled()
        const sourceName = sourceNames[index] ?? imported.name
        added.push(
          await addLayer(projectId, imported, sourceName, [
            ...earlier,
            ...added
          ])
        )
      }
    })
    return {
      layers: added,
      isInView: layers.every(({ overview }) => overview),
      warnings: [...sources, ...layers].flatMap(({ warnings }) => warnings)
    }
  } catch (error) {
    for (const layer of added) await removeLayer(layer)
    throw error
  } finally {
    dropImportPictures(projectId)
  }
}
