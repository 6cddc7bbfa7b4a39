import type { Observation } from '/app/domain/collecting/models/Observation'
import type { FieldValue } from '/geo/fields'
import type { Geometry } from '/geo/types'

/** By field id. */
export type Props = Record<string, FieldValue>

export interface Feature {
  /** The row id in this device's layer file. Never reused. */
  id: number
  /** The same on every device: an imported feature's first row id, or a UUID. */
  key: string
  layerId: string
  /** In the layer's CRS. */
  geometry: Geometry | null
  props: Props
  observation: Observation | null
  /** Up to 5 photo names, which are hashes of their content. */
  photos: string[]
  /** In a child table, the key of the feature that this record belongs to. */
  parentKey: string | null
  /** Null for an imported feature. */
  createdAt: string | null
  updatedAt: string | null
  /** Changed since it last left the device. */
  dirty: boolean
}

/** What is left out stays as it is, in `props` too. */
export type FeatureValues = Partial<
  Pick<Feature, 'geometry' | 'props' | 'observation' | 'photos' | 'parentKey'>
>

export type FeatureEdit =
  | { action: 'create'; values: FeatureValues }
  | { action: 'update'; id: number; values: FeatureValues }
  | { action: 'delete'; id: number }
