import type { FieldValue } from '/geo/fields'

/** The one layer inside an overview's tiles. */
export const DRAWN_SOURCE_LAYER = 'features'

/**
 * What a style can read from a feature on the map, close up and in an overview alike.
 * A null value is an absent key. The feature's id is its row id, unless it stands for several.
 */
export interface DrawnProperties {
  /**
   * Absent for a feature's own shape. A `dot` is a point for lines or polygons too small to see,
   * or for points too crowded for markers, an `anchor` carries a polygon's label, and a `cluster` stands for two or more points.
   */
  role?: 'dot' | 'anchor' | 'cluster'
  /** How many features this stands for; absent means 1. */
  count?: number
  /** Of a dot in an overview: from 0 for a lone feature to 1 for the densest places at its zoom. */
  density?: number
  /** The sum of `weightField` over those features. */
  weight?: number
  /** The formatted value of the label's field. */
  label?: string
  /** The values of `fieldIds`, by field id. */
  [fieldId: string]: FieldValue | undefined
}

/** What a style needs from the data. Features are read again only when this changes. */
export interface DrawingNeeds {
  fieldIds: string[]
  weightField: string | null
  /** `decimals` null keeps a number's own digits. */
  label: { fieldId: string; decimals: number | null; locale: string } | null
  /** Every feature is drawn as one point, as a heatmap needs. */
  asPoints: boolean
  /** In screen points; null leaves points apart. */
  clusterRadius: number | null
}

/** Shapes alone, which is all that one symbol with no labels needs. */
export const PLAIN_NEEDS: DrawingNeeds = {
  fieldIds: [],
  weightField: null,
  label: null,
  asPoints: false,
  clusterRadius: null
}

/** The `fill` of a polygon that its file draws as an outline only. */
export const NO_FILL = 'transparent'
