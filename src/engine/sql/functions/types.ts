import type { Cell } from '/engine/exporting/LayerRows'
import type { Geos } from '/engine/geos/Geos'
import type { Geom } from '/engine/sql/geometryValues'
import type { Systems } from '/engine/sql/Systems'

export interface Space {
  geos: Geos
  systems: Systems
}

export type Argument = NonNullable<Cell>

/** A `number` becomes a REAL, and a `bigint` or a `boolean` an INTEGER. */
export type Answer = Cell | boolean

/** Never called with NULL, which gives NULL. */
export type Scalar = (...values: Argument[]) => Answer

/** Gets the geometries of a group that are not NULL, in one CRS. There is at least one. */
export type Aggregate = (geoms: Geom[]) => Answer
