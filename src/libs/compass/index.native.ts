import CompassHeading from 'react-native-compass-heading'

import type { Compass } from './types'

interface Sensor {
  start: (
    stepDeg: number,
    report: (reading: { heading: number }) => void
  ) => Promise<void>
  stop: () => Promise<void>
}

const STEP_DEG = 2
const sensor = CompassHeading as Sensor
const listeners = new Set<(headingDeg: number) => void>()

export const compass: Compass = {
  watch: onHeading => {
    // The library has room for one listener.
    if (listeners.size === 0) {
      void sensor.start(STEP_DEG, ({ heading }) =>
        listeners.forEach(listener => listener((heading + 360) % 360))
      )
    }
    listeners.add(onHeading)
    return () => {
      if (listeners.delete(onHeading) && listeners.size === 0)
        void sensor.stop()
    }
  }
}
