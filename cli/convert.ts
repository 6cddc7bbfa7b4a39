import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'

import { extensionOf } from '/engine/formats/fileNames'
import { runJobInNode } from '/engine/host/node/runJobInNode'
import { EXPORT_FORMATS } from '/engine/jobs/types/exporting'
import { UserError } from '/errors/UserError'
import { messageText } from '/locales/translate'

import { findLayers, type Input, layerNamesIn, readLayers } from './readLayers'

/** Whole or not at all, even where the scratch folder is on another disk. */
const putInPlace = (finished: string, output: string): void => {
  const beside = `${output}.${randomUUID()}.part`
  try {
    fs.copyFileSync(finished, beside)
    fs.renameSync(beside, output)
  } catch (error) {
    fs.rmSync(beside, { force: true })
    const reason = (error as NodeJS.ErrnoException).code ?? String(error)
    throw new UserError('files.cli.cannotWrite', { name: output, reason })
  }
}

/** Gives its warnings. */
export const convert = async (
  input: Input,
  output: string
): Promise<string[]> => {
  const format = EXPORT_FORMATS.find(
    extension => extension === extensionOf(output)
  )
  if (!format) throw new UserError('files.cli.unknownOutput', { name: output })
  if (path.resolve(output) === path.resolve(input.file))
    throw new UserError('files.cli.sameFile', { name: output })

  const sources = await findLayers(input)
  const names = layerNamesIn(sources)
  if (names.length > 1 && format !== 'gpkg') {
    throw new UserError('files.cli.chooseLayer', {
      source: input.file,
      names: names.join(', ')
    })
  }
  const { layers, warnings } = await readLayers(input, sources)
  const exported = await runJobInNode(
    'exportLayers',
    layers.map(({ name, database }) => ({ name, path: database.path })),
    { format, layers },
    { folder: input.folder }
  )
  putInPlace(exported.file.path, output)
  return [...new Set([...warnings, ...exported.warnings].map(messageText))]
}
