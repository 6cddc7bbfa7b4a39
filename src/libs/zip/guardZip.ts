import { Cancelled, UserError } from '/errors/UserError'
import { files } from '/libs/files'

import { checkEntries } from './checkEntries'
import type { Zip, ZipCodec, ZipEntry, ZipOptions } from './types'

const isContent = ({ path, isDirectory }: ZipEntry): boolean =>
  !isDirectory && !path.startsWith('__MACOSX/')

const undoing =
  (
    output: string,
    key: 'device.zipFailed' | 'device.zipDamaged',
    { signal }: ZipOptions
  ) =>
  async (error: unknown): Promise<never> => {
    await files.remove(output)
    if (signal?.aborted) throw new Cancelled()
    if (error instanceof UserError) throw error
    throw new UserError(key, { reason: (error as Error).message })
  }

export const guardZip = (codec: ZipCodec): Zip => {
  const unpackChecked = async (
    zipPath: string,
    folder: string,
    options: ZipOptions
  ): Promise<string[]> => {
    const entries = await codec.list(zipPath)
    checkEntries(entries, {
      zipBytes: (await files.size(zipPath)) ?? 0,
      freeBytes: await files.freeBytes()
    })
    await codec.unpack(zipPath, folder, options)
    return entries.filter(isContent).map(entry => entry.path)
  }

  return {
    pack: (folder, zipPath, options = {}) =>
      codec
        .pack(folder, zipPath, options)
        .catch(undoing(zipPath, 'device.zipFailed', options)),
    unpack: (zipPath, folder, options = {}) =>
      unpackChecked(zipPath, folder, options).catch(
        undoing(folder, 'device.zipDamaged', options)
      )
  }
}
