import { createQueue } from '/libs/async/queue'
import { secrets } from '/libs/secrets'

const KEY = 'geocoder'

/** It is saved as it is typed, and the last letter must win. */
const inTurn = createQueue()

export const readGeocoderKey = (): Promise<string> =>
  inTurn(async () => (await secrets.read(KEY)) ?? '')

export const saveGeocoderKey = (key: string): Promise<void> =>
  inTurn(() => (key ? secrets.write(KEY, key) : secrets.remove(KEY)))
