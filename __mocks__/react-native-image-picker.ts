import { basename } from 'node:path'

import { device } from '/tests/device'
import { temporaryCopy } from '/tests/temporaryCopy'

const answer = (paths: string[] = []) =>
  paths.length === 0
    ? { didCancel: true }
    : {
        assets: paths.map(path => ({
          uri: temporaryCopy(path),
          fileName: basename(path)
        }))
      }

export const launchCamera = async () => answer(device.photosToTake.splice(0, 1))
export const launchImageLibrary = async () =>
  answer(device.photosToPick.shift())
