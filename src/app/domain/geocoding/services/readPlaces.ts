import { z } from 'zod'

import type { Place } from '/app/domain/geocoding/models/Geocoder'
import { UserError } from '/errors/UserError'
import { middleOf } from '/geo/geometry/extent'

const MAX_PLACES = 20
const FULL_NAMES = [
  'display_name',
  'label',
  'formatted',
  'place_name',
  'full_address'
]
const NAME_PARTS = ['name', 'street', 'housenumber', 'city', 'state', 'country']

const degrees = (limit: number): z.ZodType<number> =>
  z
    .union([z.number(), z.string().trim().min(1).transform(Number)])
    .pipe(z.number().min(-limit).max(limit))
const lonLat = z.tuple([degrees(180), degrees(90)], z.unknown())
const members = z.record(z.string(), z.unknown())

const nameIn = (values: Record<string, unknown>): string => {
  const texts = (keys: string[]): string[] =>
    keys
      .map(key => values[key])
      .filter(
        (value): value is string => typeof value === 'string' && value !== ''
      )
  return texts(FULL_NAMES)[0] ?? [...new Set(texts(NAME_PARTS))].join(', ')
}

const nominatimPlace = z
  .looseObject({ lon: degrees(180), lat: degrees(90) })
  .transform(place => ({ name: nameIn(place), lon: place.lon, lat: place.lat }))

/** A result that is an area or a street is placed at its `center`, or in the middle of its `bbox`. */
const featurePosition = z.union([
  z
    .object({ geometry: z.object({ coordinates: lonLat }) })
    .transform(({ geometry }) => geometry.coordinates),
  z.object({ center: lonLat }).transform(({ center }) => center),
  z
    .object({
      bbox: z.tuple([degrees(180), degrees(90), degrees(180), degrees(90)])
    })
    .transform(({ bbox }) => middleOf(bbox))
])

const featurePlace = (feature: unknown): Place | undefined => {
  const [lon, lat] = featurePosition.safeParse(feature).data ?? []
  if (lon === undefined || lat === undefined) return undefined
  const own = members.parse(feature)
  const properties = members.safeParse(own.properties).data
  const geocoding = members.safeParse(properties?.geocoding).data
  return { name: nameIn({ ...own, ...properties, ...geocoding }), lon, lat }
}

const answerSchema = z.union([
  z.array(z.unknown().transform(entry => nominatimPlace.safeParse(entry).data)),
  z
    .object({ features: z.array(z.unknown()) })
    .transform(({ features }) => features.map(featurePlace))
])

const parse = (text: string): (Place | undefined)[] => {
  try {
    return answerSchema.parse(JSON.parse(text))
  } catch {
    throw new UserError('services.geocoder.notUnderstood')
  }
}

/** Reads a GeoJSON or Nominatim-shaped answer. A place with no name takes the query's. */
export const readPlaces = (text: string, query: string): Place[] => {
  const entries = parse(text)
  const places = entries.filter(place => place !== undefined)
  if (entries.length > 0 && places.length === 0)
    throw new UserError('services.geocoder.notUnderstood')
  return places
    .slice(0, MAX_PLACES)
    .map(place => ({ ...place, name: place.name || query }))
}
