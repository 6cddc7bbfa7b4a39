import type { FeatureSink, SourceValue } from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { writeLayer } from '/engine/importing/writeLayer'
import type { Job } from '/engine/jobs/jobList'
import type { PageReading, PageSummary } from '/engine/jobs/types/services'
import { UserError, withSource } from '/errors/UserError'

import { esriPages } from './esriPages'
import { gmlPages } from './gmlPages'
import type { ServicePages } from './ServicePages'

const MARK_LENGTH = 10_000
const PREVIEW_COUNT = 100

const withReader = async <Result>(
  reading: PageReading,
  work: <Raw>(reader: ServicePages<Raw>) => Result | Promise<Result>
): Promise<Result> =>
  reading.format === 'gml'
    ? work(await gmlPages(reading))
    : work(esriPages(reading))

export const summarisePage = (
  page: InputFile,
  reading: PageReading
): Promise<PageSummary> =>
  withReader(reading, ({ scan }) => {
    const summary = { count: 0, mark: '' }
    scan(page, raw => {
      if (summary.count++ === 0)
        summary.mark = JSON.stringify(raw).slice(0, MARK_LENGTH)
    })
    return summary
  })

const readPages = <Raw>(
  pages: InputFile[],
  reader: ServicePages<Raw>,
  sink: FeatureSink
): void => {
  const places = new Map(
    reader.fields.map(({ name, type }) => [name, sink.addField(name, type)])
  )
  const add = (raw: Raw): void => {
    const { geometry, values } = reader.read(raw)
    const row: SourceValue[] = []
    for (const [name, value] of values) {
      if (value === null) continue
      if (!places.has(name)) places.set(name, sink.addField(name))
      const place = places.get(name)!
      // GML repeats a property that has several values.
      row[place] =
        place in row ? `${String(row[place])}, ${String(value)}` : value
    }
    sink.add(geometry, row)
  }
  let held: Raw[] | null = []
  const release = (): void => {
    if (held) reader.prepare?.(held)
    held?.forEach(add)
    held = null
  }

  for (const [index, page] of pages.entries()) {
    reader.scan(page, raw => {
      if (!held) add(raw)
      else if (held.push(raw) === PREVIEW_COUNT) release()
    })
    sink.progress((index + 1) / pages.length)
  }
  release()
}

export const importPages: Job<'importPages'> = (
  pages,
  { name, reading },
  host
) =>
  withReader(reading, reader => {
    const layer = {
      name,
      crs: reader.crs,
      read: (sink: FeatureSink) => readPages(pages, reader, sink)
    }
    return writeLayer(host, layer).catch((error: unknown) => {
      throw error instanceof UserError ? withSource(error, name) : error
    })
  })
