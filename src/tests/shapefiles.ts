import type { TestFiles } from '/tests/importing'

export interface DbfColumn {
  name: string | number[]
  kind?: string
  length?: number
  decimals?: number
}
type Cell = string | number[]

const bytesOf = (cell: Cell): Buffer =>
  typeof cell === 'string' ? Buffer.from(cell) : Buffer.from(cell)

export const dbf = (
  columns: DbfColumn[],
  rows: Cell[][],
  { languageByte = 0, deleted = [] as number[] } = {}
): Buffer => {
  const lengths = columns.map(({ length = 24 }) => length)
  const header = Buffer.alloc(32 * (columns.length + 1) + 1)
  header[0] = 3
  header.writeUInt32LE(rows.length, 4)
  header.writeUInt16LE(header.length, 8)
  header.writeUInt16LE(
    lengths.reduce((a, b) => a + b, 1),
    10
  )
  header[29] = languageByte
  header[header.length - 1] = 0x0d
  columns.forEach(({ name, kind = 'C', decimals = 0 }, index) => {
    const at = 32 * (index + 1)
    bytesOf(name).copy(header, at)
    header.write(kind, at + 11)
    header.set([lengths[index]!, decimals], at + 16)
  })
  const records = rows.flatMap((row, index) => [
    Buffer.from(deleted.includes(index) ? '*' : ' '),
    ...row.map((cell, column) => {
      const padded = Buffer.alloc(lengths[column]!, ' ')
      bytesOf(cell).copy(padded)
      return padded
    })
  ])
  return Buffer.concat([header, ...records])
}

const ints = (values: number[]): Buffer =>
  Buffer.from(Int32Array.from(values).buffer)
const doubles = (values: number[]): Buffer =>
  Buffer.from(Float64Array.from(values).buffer)

export const nullRecord = ints([0])

export const pointRecord = (type: number, ...ordinates: number[]): Buffer =>
  Buffer.concat([ints([type]), doubles(ordinates)])

/** Each part is x, y, x, y and so on. `more` holds the Z and M arrays. */
export const partsRecord = (
  type: number,
  parts: number[][],
  more: number[][] = [],
  patchKinds: number[] = []
): Buffer => {
  const starts = parts.map((_, at) => parts.slice(0, at).flat().length / 2)
  return Buffer.concat([
    ints([type]),
    doubles([0, 0, 0, 0]),
    ints([parts.length, parts.flat().length / 2, ...starts, ...patchKinds]),
    doubles([...parts.flat(), ...more.flatMap(values => [0, 0, ...values])])
  ])
}

/** `a.shp`, `a.shx` and `a.dbf`. */
export const shapefileOf = (
  records: Buffer[],
  table = dbf(
    [{ name: 'n' }],
    records.map((_, index) => [String(index)])
  )
): TestFiles => {
  const header = Buffer.alloc(100)
  header.writeInt32BE(9994)
  header.writeInt32LE(1000, 28)
  header.writeInt32LE(records[0]?.readInt32LE() ?? 1, 32)
  const pair = (a: number, b: number): Buffer => ints([a, b]).swap32()
  let offset = header.length
  const index = records.map(({ length }) => {
    offset += 8 + length
    return pair((offset - 8 - length) / 2, length / 2)
  })
  const shapes = records.flatMap((record, at) => [
    pair(at + 1, record.length / 2),
    record
  ])
  return {
    'a.shp': Buffer.concat([header, ...shapes]),
    'a.shx': Buffer.concat([header, ...index]),
    'a.dbf': table
  }
}
