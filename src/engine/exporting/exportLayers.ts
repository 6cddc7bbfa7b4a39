import { LayerRows } from '/engine/exporting/LayerRows'
import { writeCsv } from '/engine/exporting/writeCsv'
import { writeGeoJson } from '/engine/exporting/writeGeoJson'
import { writeGeoPackage } from '/engine/exporting/writeGeoPackage'
import type { EngineHost } from '/engine/host/types'
import type { Job } from '/engine/jobs/jobList'
import type { StagedFile } from '/engine/jobs/types'
import type { ExportFormat } from '/engine/jobs/types/exporting'

const TEXT_CHUNK_LENGTH = 1 << 19

type TextWriter = (rows: LayerRows, write: (text: string) => void) => void
type Writer = (layers: LayerRows[], host: EngineHost) => Promise<StagedFile>

const textFile =
  (writeText: TextWriter): Writer =>
  async ([rows, ...others], host) => {
    if (!rows || others.length > 0)
      throw new Error('This format holds one layer')
    const file = await host.createFile()
    const encoder = new TextEncoder()
    let pending = ''
    writeText(rows, text => {
      pending += text
      if (pending.length < TEXT_CHUNK_LENGTH) return
      file.write(encoder.encode(pending))
      pending = ''
    })
    file.write(encoder.encode(pending))
    return file.stage()
  }

const WRITERS: Record<ExportFormat, Writer> = {
  gpkg: writeGeoPackage,
  geojson: textFile(writeGeoJson),
  csv: textFile(writeCsv)
}

export const exportLayers: Job<'exportLayers'> = async (
  files,
  { format, layers },
  host
) => {
  const sources: LayerRows[] = []
  for (const [index, layer] of layers.entries()) {
    const { db } = await files[index]!.openDatabase()
    sources.push(
      new LayerRows(host.sqlite, db, layer, share =>
        host.progress((index + share) / layers.length)
      )
    )
  }
  const dropsMeasures = format === 'geojson' && layers.some(({ hasM }) => hasM)
  return {
    file: await WRITERS[format](sources, host),
    featureCount: sources.reduce((sum, { count }) => sum + count, 0),
    warnings: dropsMeasures ? [{ key: 'files.export.measuresDropped' }] : []
  }
}
