import { isPhotoWhole } from '/app/domain/photos/services/photoFiles'
import { photoPath, photosFolder } from '/app/domain/storage/services/paths'
import { PHOTO_FOLDER } from '/geo/gpkg/recordColumns'
import { eachInLanes } from '/libs/async/eachInLanes'
import type { WorkOptions } from '/libs/async/work'
import { files } from '/libs/files'

export const packedPhotoPath = (folder: string, name: string): string =>
  `${folder}/${PHOTO_FOLDER}/${name}`

/** Gives the names that it copied. One lost photo must not keep the rest of the work on the device. */
export const packPhotos = async (
  projectId: string,
  names: string[],
  folder: string,
  options: WorkOptions
): Promise<string[]> => {
  const copied = await eachInLanes(names, options, async name => {
    const path = photoPath(projectId, name)
    if (!(await isPhotoWhole(path, name))) return []
    await files.copy(path, packedPhotoPath(folder, name))
    return [name]
  })
  return copied.flat()
}

/** Moves in the photos that the project lacks, or has damaged. */
export const unpackPhotos = async (
  projectId: string,
  names: string[],
  folder: string,
  options: WorkOptions
): Promise<void> => {
  const own = await files.list(photosFolder(projectId))
  const held = new Set(own.map(({ name }) => name))
  await eachInLanes([...new Set(names)], options, async name => {
    const path = photoPath(projectId, name)
    if (held.has(name)) {
      if (await isPhotoWhole(path, name)) return
      await files.remove(path)
    }
    await files.move(packedPhotoPath(folder, name), path)
  })
}

/** During a merge's preview, the sender's photos are still in the package. */
export const findPhoto = async (
  projectId: string,
  folder: string,
  name: string
): Promise<string> => {
  const path = photoPath(projectId, name)
  return (await files.size(path)) === null
    ? packedPhotoPath(folder, name)
    : path
}
