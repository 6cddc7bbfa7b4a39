import type { Distribution } from '/geo/classify/distribution'

/** Both take one file: the layer's database. */
export interface StylingJobs {
  readDistribution: {
    params: { fieldId: string; featureCount: number }
    result: Distribution | null
    event: never
  }
  /** Runs a read that is too slow for the connection that saves go through. */
  selectRows: {
    params: { sql: string }
    result: Record<string, string | number | null>[]
    event: never
  }
}
