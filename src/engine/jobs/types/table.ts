import type { ShapeSpace } from '/geo/measure/shapeMeasures'

export interface TableJobs {
  /** Evaluates checked SQL in which `measure('area', geom)` and its kin may be called. */
  measureRows: {
    params: { valueSql: string; whereSql: string; space: ShapeSpace }
    result: null
    /** The results arrive in pieces, so that no message is large. */
    event: [featureId: number, value: null | number | string][]
  }
}
