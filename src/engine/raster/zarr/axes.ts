import * as zarr from 'zarrita'

import { UserError } from '/errors/UserError'

import { attrsOf, type ZarrArray, type ZarrStore } from './store'

const X_NAME = /^(x|lon|longitude|easting)$/i
const Y_NAME = /^(y|lat|latitude|northing)$/i
const MAX_COORDINATES = 5e6
const MAX_LABELS = 2000
const MS_BY_UNIT: Record<string, number> = {
  days: 86_400_000,
  hours: 3_600_000,
  minutes: 60_000,
  seconds: 1000
}

export interface Axes {
  names: string[]
  x: number
  y: number
  /** The other dimensions, whose steps are the bands. */
  others: number[]
}

/** Null for an array that is no map. */
export const axesOf = (array: ZarrArray): Axes | null => {
  const names = (array.dimensionNames ??
    attrsOf(array)._ARRAY_DIMENSIONS ??
    []) as string[]
  const x = names.findIndex(name => X_NAME.test(name))
  const y = names.findIndex(name => Y_NAME.test(name))
  const others = [...names.keys()].filter(axis => axis !== x && axis !== y)
  const isNumeric = array.is('number') || array.is('bigint')
  return x >= 0 && y >= 0 && isNumeric ? { names, x, y, others } : null
}

export const openSibling = async (
  store: ZarrStore,
  { path }: ZarrArray,
  name: string
): Promise<ZarrArray | null> => {
  const node = await store.open(path.replace(/[^/]*$/, () => name))
  return node?.kind === 'array' ? node : null
}

const readValues = async (array: ZarrArray): Promise<unknown[]> =>
  Array.from((await zarr.get(array)).data as Iterable<unknown>)

/** The outer edge of an axis's first cell, and the size of a cell. */
export const readSpacing = async (
  store: ZarrStore,
  array: ZarrArray,
  name: string
): Promise<[edge: number, step: number]> => {
  const axis = await openSibling(store, array, name)
  if (!axis) store.explainAbsence()
  const count = axis?.shape.length === 1 ? axis.shape[0]! : 0
  if (!axis || count < 2 || count > MAX_COORDINATES)
    throw new UserError('rasters.error.noAxis', { name })
  const centres = (await readValues(axis)).map(Number)
  const first = centres[0]!
  const step = (centres.at(-1)! - first) / (count - 1)
  const isEven = centres.every(
    (centre, index) => Math.abs((centre - first) / step - index) < 0.25
  )
  if (!isEven) throw new UserError('rasters.error.unevenAxis', { name })
  return [first - step / 2, step]
}

/** Reads units such as `days since 2002-06-01`. Other calendars than ours keep their numbers. */
const labeller = (axis: ZarrArray): ((value: unknown) => string) => {
  const attrs = attrsOf(axis)
  const [, unit = '', day, time = '00:00'] =
    /^(\w+) since (\d{4}-\d\d-\d\d)(?:[ T](\d\d:\d\d(?::\d\d)?))?/.exec(
      String(attrs.units)
    ) ?? []
  const isOurs = /^(undefined|standard|.*gregorian)$/.test(
    String(attrs.calendar)
  )
  return value => {
    const date = new Date(
      Date.parse(`${day}T${time}Z`) + Number(value) * (MS_BY_UNIT[unit] ?? NaN)
    )
    return isOurs && date.getTime() >= -1e13
      ? date.toISOString().slice(0, 16).replace('T', ' ').replace(' 00:00', '')
      : String(value).slice(0, 80)
  }
}

/** Names the bands where one dimension makes them. */
export const readBandNames = async (
  store: ZarrStore,
  array: ZarrArray,
  { names, others }: Axes
): Promise<string[]> => {
  const varying = others.filter(axis => array.shape[axis]! > 1)
  const [only = others[0]] = varying
  if (only === undefined || varying.length > 1) return []
  if (array.shape[only]! > MAX_LABELS) return []
  // A type of label that the library lacks, such as a NumPy date, is no reason to refuse the map.
  const axis = await openSibling(store, array, names[only]!).catch(() => null)
  return axis ? (await readValues(axis)).map(labeller(axis)) : []
}
