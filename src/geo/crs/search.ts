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

/** By code or by words of the name. Those made for the place `near` come first, the most local leading. */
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
    if (row === exact) return -2
    if (COMMON.includes(row[0])) return -1
    const area = table.areas[row[4]]!
    return near && areaHolds(area, ...near) ? areaSize(area) : WORLD_SIZE + 1
  }
  const matches = (row: CrsRow): boolean => {
    const text = `${row[0]} ${row[1]} ${row[1].replace(/ /g, '')}`.toLowerCase()
    return !row[5] && words.every(word => text.includes(word))
  }

  return table.rows
    .filter(row => row === exact || matches(row))
    .map(row => ({ row, rank: rank(row) }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_RESULTS)
    .map(({ row: [code, name] }) => ({ code, name }))
}
