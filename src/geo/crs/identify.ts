import proj4 from 'proj4'

import type { Definition } from '/geo/crs/definition'
import {
  type CrsRow,
  type CrsTable,
  nameKey,
  placeIn,
  unshiftedProj
} from '/geo/crs/table'

export const findRow = (table: CrsTable, code: string): CrsRow | undefined => {
  const wanted = table.aliases[code] ?? code
  return table.rows.find(row => row[0] === wanted)
}

/** The datums of the table that go by the first of these names that any does. */
export const datumsNamed = (table: CrsTable, names: string[]): number[] =>
  names
    .map(nameKey)
    .map(key =>
      table.datums.flatMap((datum, index) =>
        datum.names.includes(key) ? [index] : []
      )
    )
    .find(found => found.length > 0) ?? []

const DEGREES = '+proj=longlat +ellps=WGS84'

/** Whether two definitions give the same numbers, to a centimetre, across the row's area. */
export const projectsAlike = (
  table: CrsTable,
  row: CrsRow,
  proj: string
): boolean => {
  const known = unshiftedProj(table, row)
  const tolerance = known.includes('longlat') ? 1e-7 : 0.01
  try {
    const [ours, theirs] = [proj4(DEGREES, known), proj4(DEGREES, proj)]
    return [0.2, 0.7].every(share => {
      const place = placeIn(table.areas[row[4]]!, share, share)
      const [a, b] = [ours.forward(place, true), theirs.forward(place, true)]
      return Math.hypot(a[0] - b[0], a[1] - b[1]) < tolerance
    })
  } catch {
    return false
  }
}

/** The registered CRS that a definition without a code describes, as most `.prj` files are. */
export const identify = (
  table: CrsTable,
  { name, proj, datumNames }: Definition
): CrsRow | undefined => {
  const datums = datumsNamed(table, datumNames)
  const candidates = table.rows.filter(row => datums.includes(row[2]))
  const aliased = table.aliases[nameKey(name)]
  const byEsriName = candidates.find(row => row[0] === aliased)
  if (byEsriName || !proj) return byEsriName

  const rank = (row: CrsRow): number =>
    row[5] * 2 + (nameKey(row[1]) === nameKey(name) ? 0 : 1)
  return candidates
    .sort((a, b) => rank(a) - rank(b))
    .find(row => projectsAlike(table, row, proj))
}
