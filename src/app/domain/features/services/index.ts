export { commitEdits } from './commitEdits'
export { checkFieldName, newFieldId } from './fieldNames'
export { addField, deleteField, renameField } from './fields'
export {
  decodeValue,
  encodeValue,
  exactSql,
  selectValueSql
} from './fieldValues'
export {
  changedFeatureIds,
  listObservations,
  readChildren,
  readFeature,
  readFeatureByKey,
  readFeatures
} from './readFeatures'
export {
  type FeatureShape,
  idsInBoxSql,
  inBoxSql,
  readFeaturesInBox
} from './readFeaturesInBox'
export { type FieldSource, setField } from './setField'
export { samplePlaces } from './samplePlaces'
