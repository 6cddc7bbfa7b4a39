import proj4 from 'proj4'

import { WGS84 } from '/geo/crs/wgs84'
import type { Crs, Position } from '/geo/types'

/** Both directions move x and y alone, and keep Z and M as they are. */
export interface Transform {
  isIdentity: boolean
  toWgs84: (position: Position) => Position
  fromWgs84: (position: Position) => Position
}

const unchanged = (position: Position): Position => position
const transforms = new Map<string, Transform>([
  [WGS84.proj, { isIdentity: true, toWgs84: unchanged, fromWgs84: unchanged }]
])

export const transformFor = ({ proj }: Crs): Transform => {
  const known = transforms.get(proj)
  if (known) return known

  const converter = proj4(proj, WGS84.proj)
  // Such grids as South Africa's count westward and southward.
  const hasOwnAxes = proj.includes('+axis=')
  const transform: Transform = {
    isIdentity: false,
    toWgs84: position => [
      ...converter.forward(position.slice(0, 2), hasOwnAxes),
      ...position.slice(2)
    ],
    fromWgs84: position => [
      ...converter.inverse(position.slice(0, 2), hasOwnAxes),
      ...position.slice(2)
    ]
  }
  transforms.set(proj, transform)
  return transform
}

export const isGeographic = ({ proj }: Crs): boolean =>
  /\+proj=(longlat|latlong)\b/.test(proj)
