export type { StyledLayer } from './activeStyle'
export { drawingNeeds } from './drawingNeeds'
export { mapLayersFor } from './mapLayers'
export { styleForNewLayer } from './styleForNewLayer'
