import type { EngineHost } from '/engine/host/types'
import { requireCrs } from '/engine/importing/layerCrs'
import type { Job } from '/engine/jobs/jobList'
import { Projector } from '/engine/tiles/Projector'
import { UserError } from '/errors/UserError'
import { crsLabel } from '/geo/crs/crsLabel'
import { mercatorX, mercatorY } from '/geo/drawing/mercator'
import { middleOf } from '/geo/geometry/extent'
import { isCopc } from '/geo/solids/copcNodes'
import { worldMetres } from '/geo/solids/ellipsoid'
import { type LasHeader, readLasHeader } from '/geo/solids/lasHeader'
import {
  POINT_BYTES,
  POINT_COLOR_OFFSET,
  POINT_FLOATS
} from '/geo/solids/pointRecords'
import { POINT_BUDGET } from '/geo/solids/Solid'
import type { Crs, LonLat } from '/geo/types'

import { lasCrs, metresPerHeightUnit } from './lasCrs'
import { type LasFile, openLasPoints } from './lasPoints'
import { placeCloud } from './placeCloud'
import { PointSample } from './PointSample'

const PROGRESS_STEP = 0xffff

const openFile = async (
  { requestFile }: EngineHost,
  key: string,
  isRemote: boolean
): Promise<LasFile> => {
  const whole = isRemote ? null : await requestFile({ key })
  return {
    size: whole?.size ?? Infinity,
    read: async (offset, length) =>
      whole?.read(offset, length) ??
      (await requestFile({ key, range: { offset, length } }))?.read(
        0,
        length
      ) ??
      new Uint8Array()
  }
}

const samplePoints = async (
  file: LasFile,
  header: LasHeader,
  budget: number,
  progress: (fraction: number) => void
): Promise<PointSample> => {
  try {
    const { count, forEach } = await openLasPoints(file, header, budget)
    if (count === 0) throw new UserError('scene.reason.noPoints')
    const sample = new PointSample(header, Math.min(count, budget))
    await forEach((view, at) => {
      sample.add(view, at)
      if ((sample.seen & PROGRESS_STEP) === 0) progress(sample.seen / count)
    })
    return sample
  } catch (error) {
    // The decoder throws bare numbers.
    throw error instanceof UserError
      ? error
      : new UserError('scene.reason.damagedPoints')
  }
}

const toRecords = (
  { size, positions, values, brightest }: PointSample,
  { scale, offset }: LasHeader,
  { crs, origin, heightUnit }: { crs: Crs; origin: LonLat; heightUnit: number }
): Uint8Array => {
  const bytes = new Uint8Array(size * POINT_BYTES)
  const floats = new Float32Array(bytes.buffer)
  const projector = new Projector(crs)
  const [originX, originY] = [mercatorX(origin[0]), mercatorY(origin[1])]
  const metres = worldMetres(origin[1])
  // Colours should have 16 bits, but many files hold 8.
  const shift = brightest > 0xff ? 8 : 0
  const stored = (index: number, axis: number): number =>
    positions[index * 3 + axis]! * scale[axis]! + offset[axis]!

  for (let index = 0; index < size; index++) {
    projector.project(stored(index, 0), stored(index, 1))
    const east = projector.x - originX
    floats[index * POINT_FLOATS] = (east - Math.round(east)) * metres
    floats[index * POINT_FLOATS + 1] = (originY - projector.y) * metres
    floats[index * POINT_FLOATS + 2] = stored(index, 2) * heightUnit
    const color = index * POINT_BYTES + POINT_COLOR_OFFSET
    for (let channel = 0; channel < 3; channel++)
      bytes[color + channel] = values[index * 4 + channel]! >> shift
    bytes[color + 3] = values[index * 4 + 3]!
  }
  return bytes
}

/** A header's bounds are often stale, so they count only where some points were left unread. */
const boundsOf = ({ seen, ends }: PointSample, header: LasHeader): number[] =>
  seen < header.pointCount
    ? [...header.least, ...header.greatest]
    : [...ends].map(
        (value, at) => value * header.scale[at % 3]! + header.offset[at % 3]!
      )

const formatOf = (header: LasHeader): string =>
  isCopc(header)
    ? 'COPC'
    : `${header.isCompressed ? 'LAZ' : 'LAS'} ${header.version}`

export const readPointCloud: Job<'readPointCloud'> = async (
  _,
  { crs: chosenCrs, budget = POINT_BUDGET, isRemote = false, source },
  host
) => {
  const file = await openFile(host, source, isRemote)
  const header = await readLasHeader(file.read)
  const given = requireCrs(chosenCrs ?? (await lasCrs(header)), source)
  const sample = await samplePoints(file, header, budget, host.progress)

  const bounds = boundsOf(sample, header)
  const [left = 0, bottom = 0, low = 0, right = 0, top = 0, high = 0] = bounds
  const { crs, extent } = await placeCloud([left, bottom, right, top], given)
  const origin = middleOf(extent)
  const heightUnit = metresPerHeightUnit(header, crs)
  const output = await host.createFile()
  output.write(toRecords(sample, header, { crs, origin, heightUnit }))

  return {
    solid: {
      kind: 'pointcloud',
      pointCount: header.pointCount,
      keptCount: sample.size,
      hasColor: sample.brightest > 0,
      classCounts: Object.fromEntries(
        [...sample.classCounts.entries()].filter(([, count]) => count > 0)
      ),
      crsName: crsLabel(crs),
      origin,
      heights: [low * heightUnit, high * heightUnit]
    },
    format: formatOf(header),
    extent,
    bounds,
    points: await output.stage()
  }
}
