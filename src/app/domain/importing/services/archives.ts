import { v4 as uuid } from 'uuid'

import { UserError } from '/errors/UserError'
import {
  checkArchiveDepth,
  checkArchiveNames,
  isZip
} from '/geo/files/archives'
import type { WorkOptions } from '/libs/async/work'
import { files } from '/libs/files'
import { pathParts, STAGING_FOLDER } from '/libs/files/paths'
import { stagingPath } from '/libs/files/stagingPath'
import type { NamedFile } from '/libs/files/types'
import { zip } from '/libs/zip'
import { errorText } from '/locales/translate'

const unpack = async (
  archive: NamedFile,
  folder: string,
  controls: WorkOptions
): Promise<NamedFile[]> => {
  const names = await zip
    .unpack(archive.path, folder, controls)
    .catch((error: unknown) => {
      if (!(error instanceof UserError)) throw error
      throw new UserError('files.inSource', {
        source: archive.name,
        reason: errorText(error)
      })
    })
  checkArchiveNames(archive.name, names)
  return names.map(name => ({
    name: `${archive.name}/${name}`,
    path: `${folder}/${name}`
  }))
}

/** Deletes the copies that picking and unpacking made. What is missed is swept at the next start. */
export const discardStaged = async (staged: NamedFile[]): Promise<void> => {
  const tops = staged
    .map(({ path }) => pathParts(path))
    .filter(([folder]) => folder === STAGING_FOLDER)
    .map(parts => parts.slice(0, 2).join('/'))
  await Promise.allSettled([...new Set(tops)].map(path => files.remove(path)))
}

/** Puts the contents of each zip or KMZ in its place, named as `archive.zip/folder/file`. */
export const unpackArchives = async (
  picked: NamedFile[],
  controls: WorkOptions,
  depth = 0
): Promise<NamedFile[]> => {
  const unpacked: NamedFile[] = []
  const folders: NamedFile[] = []
  const areZips = await Promise.all(
    picked.map(({ path }) =>
      files.read(path, { offset: 0, length: 4 }).then(isZip)
    )
  )
  try {
    for (const [index, file] of picked.entries()) {
      if (!areZips[index]) {
        unpacked.push(file)
        continue
      }
      checkArchiveDepth(file.name, depth)
      const folder = depth === 0 ? stagingPath() : `${file.path}-${uuid()}`
      folders.push({ ...file, path: folder })
      const contents = await unpack(file, folder, controls)
      unpacked.push(...(await unpackArchives(contents, controls, depth + 1)))
    }
    return unpacked
  } catch (error) {
    await discardStaged(folders)
    throw error
  }
}
