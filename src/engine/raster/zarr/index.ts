import { cachedBlock } from '/engine/raster/blockCache'
import type { Level, RasterFormat, Values } from '/engine/raster/types'
import { UserError } from '/errors/UserError'

import { type Axes, axesOf } from './axes'
import { describeZarr } from './describeZarr'
import { attrsOf, openStore, type ZarrArray, type ZarrStore } from './store'

interface MapArray {
  array: ZarrArray
  axes: Axes
}

type Entries = { path?: unknown; asset?: unknown }[]

const MAX_LEVELS = 24

const openMap = async (
  store: ZarrStore,
  path: string
): Promise<MapArray | null> => {
  const array = await store.open(path)
  const axes = array?.kind === 'array' && axesOf(array)
  return axes ? { array, axes } : null
}

/** What a group's `multiscales` lists: arrays, or groups that each hold the variable. */
const openListed = async (
  store: ZarrStore,
  folder: string,
  name: string
): Promise<MapArray[]> => {
  const scales = attrsOf(await store.open(folder)).multiscales as
    { layout?: Entries; 0?: { datasets?: Entries } } | undefined
  const levels = await Promise.all(
    (scales?.layout ?? scales?.[0]?.datasets ?? [])
      .slice(0, MAX_LEVELS)
      .map(({ path, asset }) => `${folder}${String(path ?? asset)}`)
      .map(
        async path =>
          (await openMap(store, path)) ?? openMap(store, `${path}/${name}`)
      )
  )
  return levels.filter(level => level !== null)
}

/** A variable with its overviews, finest first. */
const openPyramid = async (
  store: ZarrStore,
  own: MapArray
): Promise<MapArray[]> => {
  const steps = own.array.path.split('/')
  const widthOf = ({ array, axes }: MapArray): number => array.shape[axes.x]!
  for (const up of [1, 2].filter(count => count < steps.length)) {
    const folder = `${steps.slice(0, -up).join('/')}/`
    const found = await openListed(store, folder, steps.at(-1)!)
    if (found.some(({ array }) => array.path === own.array.path))
      return found.sort((a, b) => widthOf(b) - widthOf(a))
  }
  return [own]
}

const levelOf = (
  { array, axes }: MapArray,
  finest: MapArray,
  id: string
): Level => {
  const { shape, chunks, dtype } = array
  const { x, y, others } = axes
  const valueBytes = Number(/\d+/.exec(dtype)?.[0]) / 8
  const blockBytes = chunks.reduce((size, side) => size * side, valueBytes)
  const decode = async (
    at: number[]
  ): Promise<{ values: Values; stride: number[] }> => {
    const { data, stride } = await array.getChunk(at)
    const values = array.is('bigint')
      ? Float64Array.from(data as BigInt64Array, Number)
      : (data as Values)
    return { values, stride }
  }

  return {
    scale: [
      shape[x]! / finest.array.shape[finest.axes.x]!,
      shape[y]! / finest.array.shape[finest.axes.y]!
    ],
    shift: [0, 0],
    width: shape[x]!,
    height: shape[y]!,
    blockWidth: chunks[x]!,
    blockHeight: chunks[y]!,
    blockBytes,
    readBlock: async (column, row, band) => {
      const at = shape.map((_, axis) => (axis === x ? column : row))
      const within = shape.map(() => 0)
      let rest = band
      for (const axis of [...others].reverse()) {
        const index = rest % shape[axis]!
        rest = Math.floor(rest / shape[axis]!)
        at[axis] = Math.floor(index / chunks[axis]!)
        within[axis] = index % chunks[axis]!
      }
      const { values, stride } = await cachedBlock(
        [id, array.path, ...at].join('/'),
        { blockBytes },
        () => decode(at)
      )
      return {
        values,
        start: within.reduce(
          (sum, step, axis) => sum + step * stride[axis]!,
          0
        ),
        columnStep: stride[x]!,
        rowStep: stride[y]!
      }
    }
  }
}

export const zarrFormat: RasterFormat = {
  listParts: async (ref, files, known) => {
    const store = await openStore(ref, files)
    const paths = known ?? store.listed
    if (!paths) {
      const top = await store.open('/')
      if (!top) store.explainAbsence()
      throw new UserError(
        top?.kind === 'array'
          ? 'rasters.error.zarrArray'
          : top
            ? 'rasters.error.zarrUnlisted'
            : 'rasters.error.notZarr'
      )
    }
    const parts = new Set<string>()
    let failure: Error | undefined
    for (const path of paths) {
      // An array of a type that the library lacks is no map, and must not hide the others.
      const map = await openMap(store, path).catch(
        (error: Error) => void (failure ??= error)
      )
      if (map) parts.add((await openPyramid(store, map))[0]!.array.path)
    }
    if (parts.size === 0) store.explainAbsence()
    if (parts.size === 0 && failure) throw failure
    return [...parts]
  },

  open: async (ref, files, part) => {
    const store = await openStore(ref, files)
    const own = await openMap(store, part)
    if (!own) store.explainAbsence()
    if (!own) throw new UserError('rasters.error.noRaster')
    const pyramid = await openPyramid(store, own)
    return {
      levels: pyramid.map(level => levelOf(level, own, ref.id)),
      describe: () => describeZarr(store, own.array, own.axes)
    }
  }
}
