import { CameraRoll } from '@react-native-camera-roll/camera-roll'
import { PermissionsAndroid, Platform } from 'react-native'
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary
} from 'react-native-image-picker'

import { UserError } from '/errors/UserError'
import {
  stageOfferedFile,
  stageTemporaryFile
} from '/libs/filePicker/phoneFiles'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'
import { permissions } from '/libs/permissions'

import type { Photos } from './types'

// No size or quality is set, since re-encoding loses EXIF. `compatible` turns HEIC into JPEG.
const OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible'
} as const

const stagePhotos = ({
  assets = [],
  errorCode,
  errorMessage
}: ImagePickerResponse): Promise<NamedFile[]> => {
  if (errorCode === 'camera_unavailable')
    throw new UserError('device.cameraUnavailable')
  if (errorCode) {
    throw new UserError('device.photoFailed', {
      reason: errorMessage ?? errorCode
    })
  }
  return Promise.all(
    assets.flatMap(({ uri, fileName: name = 'photo.jpg' }) => {
      if (!uri) return []
      const stage = uri.startsWith('file:')
        ? stageTemporaryFile
        : stageOfferedFile
      return stage({ uri, name })
    })
  )
}

export const photos: Photos = {
  take: async () => {
    const state = await permissions.request('camera')
    if (state === 'unavailable') throw new UserError('device.cameraUnavailable')
    if (state !== 'granted') throw new UserError('device.cameraDenied')
    const [photo] = await stagePhotos(await launchCamera(OPTIONS))
    return photo ?? null
  },
  pick: async limit => {
    const chosen = await launchImageLibrary({
      ...OPTIONS,
      selectionLimit: limit
    })
    // Older Android galleries ignore the limit.
    return stagePhotos({ ...chosen, assets: chosen.assets?.slice(0, limit) })
  },
  saveToGallery: async ({ path }) => {
    if (Platform.OS === 'android' && Platform.Version < 29) {
      await PermissionsAndroid.request(
        'android.permission.WRITE_EXTERNAL_STORAGE'
      )
    }
    await CameraRoll.saveAsset(await files.uri(path), { type: 'photo' })
  },
  // The native image views decode a file at the size that they show it.
  thumbnailUri: path => files.uri(path)
}
