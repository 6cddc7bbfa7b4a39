import { Entity } from '/engine/formats/dxf/Entity'
import { MAX_FEATURE_MB } from '/engine/formats/limits'
import { detectEncoding } from '/engine/formats/text/detectEncoding'
import { isKnownEncoding, textChunks } from '/engine/formats/text/textChunks'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'

const FIRST_UTF8_VERSION = 1021
const ASIAN_PAGES: Record<string, string> = {
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5'
}

/** Drawings from before 2007 name their code page; later ones are UTF-8 whatever they name. */
const encodingOf = (file: InputFile): string => {
  const head = new TextDecoder().decode(file.read(0, 4096))
  if (Number(/\bAC(\d{4})/.exec(head)?.[1]) >= FIRST_UTF8_VERSION)
    return 'utf-8'
  const page = /ANSI_(\d+)/i.exec(head)?.[1]
  const named = page && (ASIAN_PAGES[page] ?? `windows-${page}`)
  return named && isKnownEncoding(named) ? named : detectEncoding(file)
}

function* records(
  file: InputFile,
  progress: (fraction: number) => void
): Generator<Entity> {
  let record = new Entity('')
  let code: number | null = null
  let rest = ''
  let lineNumber = 0
  for (const { text, fraction, isLast } of textChunks(file, encodingOf(file))) {
    const lines = (rest + text).split(isLast ? /\r\n?|\n/ : /\r?\n|\r(?=[^\n])/)
    rest = isLast ? '' : lines.pop()!
    if (rest.length > 1 << 20 || record.tags.length > MAX_FEATURE_MB << 15) {
      throw new UserError('importing.featureTooLarge', {
        limit: MAX_FEATURE_MB
      })
    }
    for (const line of lines) {
      lineNumber++
      if (code === null) {
        if (line.trim() === '') continue
        code = Number(line)
        if (!Number.isInteger(code))
          throw new UserError('files.dxf.badCode', { line: lineNumber })
        continue
      }
      if (code === 0) {
        yield record
        record = new Entity(line.trim())
        if (record.type === 'EOF') return
      } else record.tags.push([code, line])
      code = null
    }
    progress(fraction)
  }
  yield record
}

/** What entities refer to, by upper-case name. A block's record goes by its handle. */
export interface Definitions {
  blocks: Map<string, Entity>
  blockNames: Map<string, string>
  dimensionStyles: Map<string, Entity>
}

export const nameIn = (entity: Entity, code = 2): string =>
  entity.text(code)?.trim().toUpperCase() ?? ''

/** The entities of the model space. The definitions are filled on the way. */
export function* readEntities(
  file: InputFile,
  { blocks, blockNames, dimensionStyles }: Definitions,
  progress: (fraction: number) => void
): Generator<Entity> {
  let section: string | undefined
  let block: Entity | undefined
  let last: Entity | undefined
  for (const record of records(file, progress)) {
    const { type } = record
    if (type === 'VERTEX' || type === 'ATTRIB') last?.members.push(record)
    if (['VERTEX', 'ATTRIB', 'SEQEND'].includes(type)) continue

    if (last && section === 'ENTITIES' && last.number(67) !== 1) yield last
    last = undefined
    if (type === 'SECTION') section = record.text(2)?.trim()
    else if (type === 'ENDSEC' && section === 'ENTITIES') return
    else if (type === 'BLOCK') blocks.set(nameIn(record), (block = record))
    else if (type === 'BLOCK_RECORD')
      blockNames.set(nameIn(record, 5), nameIn(record))
    else if (type === 'DIMSTYLE') dimensionStyles.set(nameIn(record), record)
    else if (type === 'ENDBLK' || type === 'ENDSEC') block = undefined
    else block?.members.push(record)
    if (!['SECTION', 'BLOCK', 'ENDBLK', 'ENDSEC'].includes(type)) last = record
  }
  throw new UserError('files.dxf.endsEarly')
}
