export {
  addImportedLayer,
  addSourceLayer,
  createFeatureLayer,
  duplicateLayer,
  type NewFeatureLayer,
  type NewSourceLayer
} from './addLayers'
export { layerDatabase, layerJobFile, layerRevision } from './layerFile'
export { listLayers, readFeatureLayer, readLayer } from './readLayers'
export { removeLayer } from './removeLayer'
export { markSent, unsentEdits } from './unsentEdits'
export { type LayerValues, reorderLayers, updateLayer } from './updateLayer'
export { overviewFolder } from '/app/domain/storage/services/paths'
