import { detectFormat } from '/engine/formats/detectFormat'
import { extensionOf, withoutExtension } from '/engine/formats/fileNames'
import { formatList } from '/engine/formats/formatList'
import { MAX_FILE_GB } from '/engine/formats/limits'
import type {
  OpenedSource,
  SourceContext,
  VectorFormat
} from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { UserError, withSource } from '/errors/UserError'

export interface Source {
  file: InputFile
  format: VectorFormat | undefined
}

/** What macOS adds to archives and memory cards. */
const isSystemFile = ({ name }: InputFile): boolean =>
  /(^|\/)(__MACOSX\/|\._|\.DS_Store$)/.test(name)

/**
 * One source for each dataset among the files. Files of no known format, such as an archive's
 * read-me, count only when there is nothing else.
 */
export const findSources = (files: InputFile[]): Source[] => {
  const datasets = new Map<unknown, Source>()
  const candidates = files
    .filter(file => !isSystemFile(file))
    .map(file => ({ file, format: detectFormat(file) }))
  const stemOf = ({ file }: Source): string =>
    withoutExtension(file.name).toLowerCase()
  const partStems = candidates
    .filter(({ format }) => format?.inParts)
    .map(stemOf)
  for (const source of candidates) {
    const { file, format } = source
    if (!format) continue
    const extension = extensionOf(file.name)
    // A side file such as a `.prj` can look like a table of its own.
    const looksForeign =
      !format.inParts && !format.extensions.includes(extension)
    if (looksForeign && partStems.includes(stemOf(source))) continue

    const key = format.inParts ? stemOf(source) : file
    const isMainPart = extension === format.extensions[0]
    if (isMainPart || !datasets.has(key)) datasets.set(key, source)
  }
  return datasets.size > 0 ? [...datasets.values()] : candidates
}

/** Whatever a reader throws, the user learns which file is at fault and why. */
export const sourceError = (
  { file, format }: Source,
  error: unknown
): UserError => {
  const source = file.name
  if (error instanceof UserError) {
    return withSource(error, source)
  }
  const reason = String((error as Partial<Error> | null)?.message ?? error)
  return /SQLITE_(FULL|IOERR)|quota|disk is full|ENOSPC/i.test(reason)
    ? new UserError('importing.noRoom', { source })
    : new UserError('importing.damaged', {
        source,
        format: format?.name ?? '',
        reason: reason.replace(/^(SQLITE_\w+: |sqlite3 result code \d+: )+/, '')
      })
}

export const openSource = async (
  { file, format }: Source,
  context: SourceContext
): Promise<OpenedSource> => {
  if (file.size === 0) throw new UserError('importing.emptyFile')
  if (file.size > MAX_FILE_GB * 2 ** 30) {
    throw new UserError('importing.fileTooLarge', { limit: MAX_FILE_GB })
  }
  if (!format) {
    const formats = formatList.map(({ name }) => name).join(', ')
    throw new UserError('importing.unknownFormat', { formats })
  }
  const opened = await format.open(file, context)
  if (opened.layers.length === 0) throw new UserError('importing.noLayers')
  return opened
}
