import {
  isFresh,
  readFix,
  type Reading
} from '/app/domain/position/services/freshness'
import { UserError } from '/errors/UserError'
import { location } from '/libs/location'
import type { Fix, LocationWatcher } from '/libs/location/types'

const PATIENCE_MS = 30_000

interface ReadingWatcher extends Omit<LocationWatcher, 'onFix'> {
  onReading: (reading: Reading) => void
}

/** Every fix, stale ones too, with its age. Gives the function that stops the watch. */
export const watchReadings = ({
  onReading,
  ...watcher
}: ReadingWatcher): (() => void) => {
  let latest: Reading | null = null
  return location.watch({
    ...watcher,
    onFix: fix => onReading((latest = readFix(fix, latest, Date.now())))
  })
}

/** The first fix that is not a replay of an old one. */
export const awaitFreshFix = async (): Promise<Fix> => {
  let stop: (() => void) | undefined
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    return await new Promise<Fix>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new UserError('collecting.position.noFix')),
        PATIENCE_MS
      )
      stop = watchReadings({
        onReading: reading => {
          if (isFresh(reading, Date.now())) resolve(reading.fix)
        },
        onFault: fault => {
          if (fault !== 'denied') return
          reject(new UserError('collecting.position.denied'))
        }
      })
    })
  } finally {
    clearTimeout(timer)
    stop?.()
  }
}
