import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'

import { unzipSync } from 'fflate'

import { extensionOf, withoutExtension } from '/engine/formats/fileNames'
import type { JobFile } from '/engine/jobs/types'
import { UserError } from '/errors/UserError'
import {
  checkArchiveDepth,
  checkArchiveNames,
  isZip
} from '/geo/files/archives'
import { checkEntries } from '/libs/zip/checkEntries'
import type { ZipEntry } from '/libs/zip/types'
import { errorText } from '/locales/translate'

const SHAPEFILE_PARTS = ['shp', 'shx', 'dbf', 'prj', 'cpg']

const isFile = (file: string): boolean =>
  fs.statSync(file, { throwIfNoEntry: false })?.isFile() ?? false

/** The file, and the other parts that lie beside it if it is a Shapefile. */
export const fileWithParts = (file: string): string[] => {
  if (!isFile(file)) throw new UserError('files.cli.notFound', { source: file })
  if (!SHAPEFILE_PARTS.includes(extensionOf(file))) return [file]
  const stem = withoutExtension(path.basename(file)).toLowerCase()
  return fs
    .readdirSync(path.dirname(file))
    .filter(
      name =>
        withoutExtension(name).toLowerCase() === stem &&
        SHAPEFILE_PARTS.includes(extensionOf(name))
    )
    .map(name => path.join(path.dirname(file), name))
    .filter(isFile)
}

export const readHead = (file: string, length = 4): Uint8Array => {
  const head = new Uint8Array(length)
  const fd = fs.openSync(file, 'r')
  fs.readSync(fd, head)
  fs.closeSync(fd)
  return head
}

const readArchive = (
  { name, path: file }: JobFile,
  folder: string
): Record<string, Uint8Array> => {
  try {
    const bytes = fs.readFileSync(file)
    const entries: ZipEntry[] = []
    unzipSync(bytes, {
      filter: entry => {
        entries.push({
          path: entry.name,
          size: entry.originalSize,
          isDirectory: false,
          isEncrypted: false
        })
        return false
      }
    })
    const { bavail, bsize } = fs.statfsSync(folder)
    checkEntries(entries, { zipBytes: bytes.length, freeBytes: bavail * bsize })
    return unzipSync(bytes, {
      filter: entry => !/\/$|^__MACOSX\//.test(entry.name)
    })
  } catch (error) {
    const cause =
      error instanceof UserError
        ? error
        : new UserError('device.zipDamaged', {
            reason: (error as Error).message
          })
    throw new UserError('files.inSource', {
      source: name,
      reason: errorText(cause)
    })
  }
}

/** An entry's name is only a label here, and never a path on disk. */
const unpacked = (file: JobFile, folder: string, depth = 0): JobFile[] => {
  if (!isZip(readHead(file.path))) return [file]
  checkArchiveDepth(file.name, depth)
  const contents = readArchive(file, folder)
  checkArchiveNames(file.name, Object.keys(contents))
  return Object.entries(contents).flatMap(([name, bytes]) => {
    const entry = {
      name: `${file.name}/${name}`,
      path: path.join(folder, randomUUID())
    }
    fs.writeFileSync(entry.path, bytes)
    return unpacked(entry, folder, depth + 1)
  })
}

/** The files of a Zarr store, or null for any other path. */
const zarrFiles = (folder: string): JobFile[] | null => {
  const tops = ['.zgroup', '.zarray', 'zarr.json']
  if (!tops.some(name => fs.existsSync(path.join(folder, name)))) return null
  const top = path.basename(path.resolve(folder))
  return fs
    .readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map(name => ({
      name: [top, ...name.split(path.sep)].join('/'),
      path: path.join(folder, name)
    }))
    .filter(entry => isFile(entry.path))
}

/** The file with the parts that lie beside it, or what it holds if it is an archive. */
export const inputFiles = (file: string, folder: string): JobFile[] =>
  zarrFiles(file) ??
  fileWithParts(file).flatMap(part =>
    unpacked({ name: path.basename(part), path: part }, folder)
  )
