import { cameraAlong } from './cameraPath'

const LEVEL = { lon: 0, lat: 0, zoom: 4, pitch: 0, bearing: 0 }

it('goes the short way across the antimeridian and past north, and ends on the last keyframe', () => {
  const keyframes = [
    { t: 0, camera: { ...LEVEL, lon: 170, bearing: 350 } },
    { t: 400, camera: { ...LEVEL, lon: -170, bearing: 30, zoom: 8 } }
  ]
  expect(cameraAlong(keyframes, 0.75)).toMatchObject({
    lon: -175,
    bearing: 20,
    zoom: 7
  })
  expect(cameraAlong(keyframes, 1)).toEqual(keyframes[1]!.camera)
})
