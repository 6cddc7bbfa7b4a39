import {
  chooseBrowserFiles,
  stageBrowserFiles
} from '/libs/filePicker/browserFiles'
import { readBlob } from '/libs/files/webFiles'
import { share } from '/libs/share'

import type { Photos } from './types'

// Naming the types makes Safari convert HEIC, which other browsers cannot show.
const accept = 'image/jpeg,image/png,image/webp'
const THUMBNAIL_WIDTH = 320

const thumbnails = new Map<string, string>()

const drawThumbnail = async (path: string): Promise<string> => {
  const bitmap = await createImageBitmap(await readBlob(path), {
    resizeWidth: THUMBNAIL_WIDTH,
    resizeQuality: 'medium'
  })
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height)
  // A `bitmaprenderer` would drop the EXIF orientation.
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0)
  bitmap.close()
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }))
}

export const photos: Photos = {
  take: async () => {
    const taken = await chooseBrowserFiles({ accept, capture: 'environment' })
    const [photo] = stageBrowserFiles(taken)
    return photo ?? null
  },
  pick: async limit => {
    const chosen = await chooseBrowserFiles({ accept, multiple: limit > 1 })
    return stageBrowserFiles(chosen.slice(0, limit))
  },
  saveToGallery: async photo => {
    await share.file(photo)
  },
  thumbnailUri: async path => {
    const uri = thumbnails.get(path) ?? (await drawThumbnail(path))
    thumbnails.set(path, uri)
    return uri
  }
}
