import { detectFormat } from '/engine/formats/detectFormat'
import { extensionOf, withoutExtension } from '/engine/formats/fileNames'
import { formatList } from '/engine/formats/formatList'
import type {
  OpenedSource,
  SourceContext,
  VectorFormat
} from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'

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
  for (const source of candidates) {
    const { file, format } = source
    if (!format) continue
    const key = format.inParts
      ? withoutExtension(file.name).toLowerCase()
      : file
    const isMainPart = extensionOf(file.name) === format.extensions[0]
    if (isMainPart || !datasets.has(key)) datasets.set(key, source)
  }
  return datasets.size > 0 ? [...datasets.values()] : candidates
}

/** Whatever a reader throws, the user learns which file is at fault and why. */
export const sourceError = (
  { file, format }: Source,
  error: unknown
): UserError =>
  error instanceof UserError
    ? new UserError(error.key, { source: file.name, ...error.values })
    : new UserError('importing.damaged', {
        source: file.name,
        format: format?.name ?? '',
        reason: String((error as Partial<Error> | null)?.message ?? error)
      })

export const openSource = async (
  { file, format }: Source,
  context: SourceContext
): Promise<OpenedSource> => {
  if (file.size === 0) throw new UserError('importing.emptyFile')
  if (!format) {
    const formats = formatList.map(({ name }) => name).join(', ')
    throw new UserError('importing.unknownFormat', { formats })
  }
  const opened = await format.open(file, context)
  if (opened.layers.length === 0) throw new UserError('importing.noLayers')
  return opened
}
