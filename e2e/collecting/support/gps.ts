import type { Device } from '../../support'

/**
 * A receiver that reports once a second, until its browser ends. Chromium dates a simulated
 * position when it is set, so one that is set only once goes stale.
 */
export const startGps = async (
  { context }: Device,
  lonLat: number[],
  accuracyM = 4
) => {
  let position = {
    longitude: lonLat[0],
    latitude: lonLat[1],
    accuracy: accuracyM
  }
  const report = () => context.setGeolocation(position)
  const timer = setInterval(() => report().catch(() => undefined), 1000)
  context.on('close', () => clearInterval(timer))
  await report()

  return {
    moveTo: ([longitude, latitude]: number[], accuracy = accuracyM) => {
      position = { longitude, latitude, accuracy }
      return report()
    }
  }
}
