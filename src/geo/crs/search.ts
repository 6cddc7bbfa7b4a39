import { codeInText } from '/geo/crs/codes'
import { findRow } from '/geo/crs/identify'
import { loadCrsTable } from '/geo/crs/loadTable'
import { areaHolds, areaSize, type CrsRow } from '/geo/crs/table'
import type { LonLat } from '/geo/types'

export interface CrsEntry {
  code: string
  name: string
}

const COMMON = ['EPSG:4326', 'EPSG:3857']
const MAX_RESULTS = 60
const WORLD_SIZE = 360 * 180

/** By code or by words of the name; with none, only the common and the local ones.
 * Those made for the place `near` come first, the most local leading. */
export const searchCrs = async (
  query: string,
  near?: LonLat
): Promise<CrsEntry[]> => {
  const table = await loadCrsTable()
  const words = query
    .toLowerCase()
    .split(/[\s/]+/)
    .filter(Boolean)
  const typedCode = codeInText(query.trim())
  const exact = typedCode ? findRow(table, typedCode) : undefined

  const rank = (row: CrsRow): number => {
    if (row === exact) return -WORLD_SIZE
    if (COMMON.includes(row[0])) return COMMON.indexOf(row[0]) - COMMON.length
    const area = table.areas[row[4]]!
    return near && areaHolds(area, ...near) ? areaSize(area) : WORLD_SIZE + 1
  }
  const matches = (row: CrsRow): boolean => {
    const text = `${row[0]} ${row[1]} ${row[1].replace(/ /g, '')}`.toLowerCase()
    if (words.length === 0) return !row[5] && rank(row) <= WORLD_SIZE
    return !row[5] && words.every(word => text.includes(word))
  }

  return table.rows
    .filter(row => row === exact || matches(row))
    .map(row => ({ row, rank: rank(row) }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_RESULTS)
    .map(({ row: [code, name] }) => ({ code, name }))
}
