import type { EngineHost, InputFile } from '/engine/host/types'
import { importLayers } from '/engine/importing/importLayers'
import type { Job } from '/engine/jobs/jobList'
import type { ImportedLayer } from '/engine/jobs/types/importing'
import { UserError } from '/errors/UserError'
import { parseJson } from '/geo/files/parseJson'

import { featurePages } from './featurePages'
import { createSandbox, type Doors } from './sandbox'

/** Of what goes to the app in one message. A new layer goes as a file instead. */
const LONGEST_TEXT = 8e6
const MOST_CURSORS = 1000

const checkLength = (text: string): string => {
  if (text.length > LONGEST_TEXT) throw new UserError('plugins.stopped.tooMuch')
  return text
}

const importFeatures = async (
  { name, features }: Record<string, unknown>,
  host: Omit<EngineHost, 'emit'>
): Promise<ImportedLayer> => {
  if (typeof name !== 'string' || !name.trim() || !Array.isArray(features))
    throw new UserError('plugins.stopped.badLayer')
  const bytes = new TextEncoder().encode(
    JSON.stringify({ type: 'FeatureCollection', features })
  )
  const file: InputFile = {
    name: 'plugin.geojson',
    size: bytes.length,
    read: (offset, length) => bytes.slice(offset, offset + length),
    openDatabase: () => Promise.reject(new Error('Not a database'))
  }
  const { layers } = await importLayers(
    [file],
    { withoutPictures: true },
    { ...host, emit: () => undefined }
  )
  return { ...layers[0]!, name: name.slice(0, 80) }
}

export const runPass: Job<'runPlugin'> = async (files, params, host) => {
  const databases = await Promise.all(files.map(file => file.openDatabase()))
  const cursors: Generator<string, void>[] = []
  const unused = [...params.answered]
  let waitingFor: string | undefined

  const doors: Doors = {
    openFeatures: layerId => {
      const at = params.readable.findIndex(({ id }) => id === layerId)
      if (at < 0) throw new Error('It may not read the features of that layer')
      if (cursors.length >= MOST_CURSORS)
        throw new Error('It reads layers too many times')
      cursors.push(featurePages(host, databases[at]!, params.readable[at]!))
      return String(cursors.length - 1)
    },
    nextFeatures: cursor => cursors[Number(cursor)]?.next().value ?? '[]',
    answerTo: call => {
      const at = unused.findIndex(answered => answered.call === call)
      if (at >= 0) return unused.splice(at, 1)[0]!.answer
      waitingFor ??= call
      return ''
    }
  }

  const run = await createSandbox()
  let outcome: string | null
  try {
    host.emit('started')
    outcome = run(params, doors)
  } finally {
    host.emit('stopped')
    for (const cursor of cursors) cursor.return()
  }

  if (waitingFor !== undefined)
    return { ended: 'waiting', call: checkLength(waitingFor) }
  if (outcome === null) throw new UserError('plugins.stopped.neverEnds')
  const parsed = parseJson(outcome)
  return parsed?.type === 'layer'
    ? { ended: 'madeLayer', layer: await importFeatures(parsed, host) }
    : { ended: 'returned', outcome: checkLength(outcome) }
}
