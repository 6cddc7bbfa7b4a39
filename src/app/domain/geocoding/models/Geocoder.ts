import { UserError } from '/errors/UserError'

/** In WGS 84 degrees. */
export interface Place {
  name: string
  lon: number
  lat: number
}

export interface Geocoder {
  /** Best first. Throws `Unreachable` or `KeyRejected`. */
  search: (query: string, key: string, signal?: AbortSignal) => Promise<Place[]>
}

export class Unreachable extends UserError {
  constructor() {
    super('services.geocoder.unreachable')
  }
}

export class KeyRejected extends UserError {
  constructor() {
    super('services.geocoder.keyRejected')
  }
}
