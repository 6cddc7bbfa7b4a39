import { useEffect, useState } from 'react'

import { watchReadings } from '/app/domain/position/services/freshFix'
import { isFresh, type Reading } from '/app/domain/position/services/freshness'
import type { Fix, LocationFault } from '/libs/location/types'

export interface Gps {
  /** Null unless it is fresh. */
  fix: Fix | null
  /** The latest, however old. */
  lastFix: Fix | null
  ageS: number
  fault: LocationFault | null
}

interface Heard {
  reading: Reading | null
  fault: LocationFault | null
  now: number
}

/** The receiver's state, each second and at each fix. */
export const useGps = (enabled = true): Gps => {
  const [{ reading, fault, now }, setHeard] = useState<Heard>({
    reading: null,
    fault: null,
    now: 0
  })

  useEffect(() => {
    if (!enabled) return
    const update = (news: Partial<Heard>): void =>
      setHeard(heard => ({ ...heard, ...news, now: Date.now() }))
    const clock = setInterval(() => update({}), 1000)
    const stop = watchReadings({
      onReading: latest => update({ reading: latest, fault: null }),
      onFault: latest => update({ fault: latest })
    })
    return () => {
      clearInterval(clock)
      stop()
    }
  }, [enabled])

  const isLive = reading && fault !== 'denied' && isFresh(reading, now)
  return {
    fix: isLive ? reading.fix : null,
    lastFix: reading?.fix ?? null,
    ageS: reading ? Math.max(0, (now - reading.measuredAt) / 1000) : 0,
    fault
  }
}
