import { Entity } from '/engine/formats/dxf/Entity'
import { MAX_FEATURE_MB } from '/engine/formats/limits'
import { detectEncoding } from '/engine/formats/text/detectEncoding'
import { textChunks } from '/engine/formats/text/textChunks'
import type { InputFile } from '/engine/host/types'
import { UserError } from '/errors/UserError'

const ASIAN_PAGES: Record<string, string> = {
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5'
}

/** Drawings from before 2007 name their code page; later ones are UTF-8 whatever they name. */
const encodingOf = (file: InputFile): string => {
  const page = /ANSI_(\d+)/i.exec(
    new TextDecoder().decode(file.read(0, 4096))
  )?.[1]
  return detectEncoding(file, page && (ASIAN_PAGES[page] ?? `windows-${page}`))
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

/** The entities of the model space. `blocks` is filled on the way, by upper-case name. */
export function* readEntities(
  file: InputFile,
  blocks: Map<string, Entity>,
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
    else if (type === 'BLOCK')
      blocks.set(record.text(2)?.toUpperCase() ?? '', (block = record))
    else if (type === 'ENDBLK' || type === 'ENDSEC') block = undefined
    else block?.members.push(record)
    if (!['SECTION', 'BLOCK', 'ENDBLK', 'ENDSEC'].includes(type)) last = record
  }
  throw new UserError('files.dxf.endsEarly')
}
