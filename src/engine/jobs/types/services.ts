import type { Box } from '/geo/types'

import type { ImportedLayer } from './importing'

export interface WfsType {
  /** With its prefix. */
  name: string
  title: string
  /** What the server calls the type's own CRS; null if the app does not know that one. */
  srsName: string | null
  bounds: Box | null
}

export interface WfsCapabilities {
  version: string
  /** The most features in one answer, if the server says. */
  featureLimit: number | null
  types: WfsType[]
}

export interface ServiceField {
  name: string
  /** As the server names it, such as `esriFieldTypeDate` or `xsd:int`. */
  type: string
}

export interface GmlReading {
  format: 'gml'
  type: Pick<WfsType, 'name' | 'bounds'> & { srsName: string }
  fields: ServiceField[]
}

export interface EsriReading {
  format: 'esri'
  fields: ServiceField[]
}

/** How to read a service's answers. */
export type PageReading = GmlReading | EsriReading

export interface PageSummary {
  count: number
  /** Equal for two pages that start with the same feature. */
  mark: string
}

export interface ServiceJobs {
  readWfsCapabilities: { params: null; result: WfsCapabilities; event: never }
  /** Reads the answer to DescribeFeatureType. */
  readWfsFields: { params: null; result: ServiceField[]; event: never }
  summarisePage: { params: PageReading; result: PageSummary; event: never }
  /** Makes one layer of all the pages. */
  importPages: {
    params: { name: string; reading: PageReading }
    result: ImportedLayer
    event: never
  }
}
