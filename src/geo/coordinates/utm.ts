import * as mgrs from 'mgrs'

import { type Transform, transformFor } from '/geo/crs/transform'
import { WGS84 } from '/geo/crs/wgs84'
import type { LonLat } from '/geo/types'

const BANDS = 'CDEFGHJKLMNPQRSTUVWX'
const UTM =
  /^(?:UTM )?(?:ZONE )?(\d{1,2}) ?([C-HJ-NP-X]),? (\d{6}(?:[.,]\d+)?) ?M? ?E?[,;]? ?(\d{1,8}(?:[.,]\d+)?) ?M? ?N?$/
const MGRS = /^(\d{1,2})([C-HJ-NP-X])([A-HJ-NP-Z][A-HJ-NP-V])((?:\d\d){1,5})$/

const zoneTransform = (zone: number, isSouth: boolean): Transform =>
  transformFor({
    ...WGS84,
    proj: `+proj=utm +zone=${zone}${isSouth ? ' +south' : ''} +datum=WGS84`
  })

/** The grid does not reach the poles. */
export const isInUtmRange = ([, lat]: LonLat): boolean =>
  lat >= -80 && lat <= 84

const gridReference = ([lon, lat]: LonLat): string[] =>
  MGRS.exec(mgrs.forward([lon, lat], 5))!.slice(1)

export const formatMgrs = (lonLat: LonLat): string => {
  const [zone, band, square, digits] = gridReference(lonLat)
  return `${zone}${band} ${square} ${digits!.slice(0, 5)} ${digits!.slice(5)}`
}

/** With the latitude band, and the wider zones of Norway and Svalbard. */
export const formatUtm = (lonLat: LonLat): string => {
  const [zone, band] = gridReference(lonLat)
  const [x, y] = zoneTransform(Number(zone), lonLat[1] < 0).fromWgs84(lonLat)
  return `${zone}${band} ${x!.toFixed(1)} ${y!.toFixed(1)}`
}

const isZone = (zone: number): boolean => zone >= 1 && zone <= 60

/** With half a degree to spare, for points that are carried on from the next band. */
const isInBand = ([, lat]: LonLat, band: string): boolean => {
  const south = BANDS.indexOf(band) * 8 - 80
  return lat >= south - 0.5 && lat <= south + (band === 'X' ? 12.5 : 8.5)
}

/** N and S also stand for the hemispheres, so `S` may give two places: the band's comes first. */
export const parseUtm = (text: string): LonLat[] => {
  const [, zone, letter, ...numbers] = UTM.exec(text) ?? []
  if (!letter || !isZone(Number(zone))) return []
  const position = numbers.map(number => Number(number.replace(',', '.')))
  const place = (isSouth: boolean): LonLat =>
    zoneTransform(Number(zone), isSouth).toWgs84(position) as LonLat

  const inBand = place(letter < 'N')
  return [
    ...(letter === 'N' || isInBand(inBand, letter) ? [inBand] : []),
    ...(letter === 'S' ? [place(true)] : [])
  ].filter(lonLat => position[1]! <= 1e7 && isInUtmRange(lonLat))
}

/** The centre of the square that the reference names. */
export const parseMgrs = (text: string): LonLat[] => {
  const [reference, zone, band] = MGRS.exec(text.replace(/ /g, '')) ?? []
  if (!reference || !isZone(Number(zone))) return []
  try {
    return [mgrs.toPoint(reference) as LonLat].filter(lonLat =>
      isInBand(lonLat, band!)
    )
  } catch {
    return []
  }
}
