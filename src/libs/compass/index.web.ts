import type { Compass } from './types'

type Reading = DeviceOrientationEvent & { webkitCompassHeading?: number }

// Safari has only the second event, and puts the heading in a property of its own.
const EVENTS = ['deviceorientationabsolute', 'deviceorientation'] as const

const deviceHeading = ({
  absolute,
  alpha,
  webkitCompassHeading
}: Reading): number | null =>
  webkitCompassHeading ?? (absolute && alpha !== null ? 360 - alpha : null)

export const compass: Compass = {
  watch: onHeading => {
    const watch = new AbortController()
    const report = (reading: Reading): void => {
      const heading = deviceHeading(reading)
      if (heading !== null)
        onHeading((heading + screen.orientation.angle) % 360)
    }
    EVENTS.forEach(name => addEventListener(name, report, watch))
    return () => watch.abort()
  }
}
