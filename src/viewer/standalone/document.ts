import type { RichText } from '/app/domain/stories/models/RichText'
import type { Camera } from '/geo/camera'
import type { Keyframe } from '/geo/cameraPath'
import type { DrawingNeeds } from '/geo/drawing/drawnFeature'
import type { FieldDefinition } from '/geo/fields'
import type { Box } from '/geo/types'
import type { MapLayer } from '/libs/map/types'

import type { pageTexts } from './pageTexts'

/** The name of the part that holds the document, as JSON. */
export const DOCUMENT_PART = 'document'
/** The name of the part that holds `basemap.pmtiles`. */
export const BASEMAP_PART = 'basemap'

/** One symbol of a legend. */
export interface LegendEntry {
  label: string
  /** More than one makes a ramp. */
  colors: string[]
  shape: 'point' | 'line' | 'area'
  /** An SVG path on a 24-point square, for a point that is no circle. */
  markerPath?: string
  /** A marker's diameter or a line's width, in points. */
  size?: number
  outlineColor?: string
}

/** `part` is a GeoJSON FeatureCollection in WGS 84, with properties by field id. */
export interface FeatureData {
  type: 'features'
  part: string
  /** Listed by name when a feature is tapped. */
  fields: FieldDefinition[]
  needs: DrawingNeeds
  /** A PMTiles part that a large layer is drawn from, below `exactZoom`. */
  overview?: { part: string; exactZoom: number }
}

/** Each part is a PNG image on a web-mercator grid, over a WGS 84 box. */
export interface ImageData {
  type: 'images'
  images: { part: string; box: Box }[]
}

/** `part` is a PMTiles archive. */
export interface ArchiveData {
  type: 'archive'
  part: string
  content: 'vector' | 'raster'
  tileSize: number
}

export interface PageLayer {
  id: string
  name: string
  visible: boolean
  data: FeatureData | ImageData | ArchiveData
  mapLayers: MapLayer[]
  /** `title` says what the entries tell apart, such as a field. */
  legend: { title?: string; entries: LegendEntry[] }
  attribution?: string
}

export interface PageSlide {
  title: string
  body: RichText
  camera: Camera
  visibleLayerIds: string[]
}

export interface PageTour {
  name: string
  keyframes: Keyframe[]
  durationMs: number
}

/** All that the standalone page shows. Its large data is in the parts that it names. */
export interface PageDocument {
  title: string
  /** Where the map starts. */
  view: { camera: Camera } | { bounds: Box }
  /** `world` needs the basemap's part. */
  basemap: 'world' | 'none'
  /** In draw order, bottom first. */
  layers: PageLayer[]
  slides: PageSlide[]
  tours: PageTour[]
  /** The page's own words, which are English unless these are given. */
  language?: { tag: string; texts: typeof pageTexts }
}
