import { listLayers } from '/app/domain/layers/services'
import type { Source } from '/app/domain/sources/models/Source'
import { listProjectIds } from '/app/domain/storage/services/catalog'
import { files } from '/libs/files'
import type { SecretHeader } from '/libs/http/types'
import { secrets } from '/libs/secrets'

/** Holds an empty file for each source with a header, as the secure store cannot be listed. */
const INDEX_FOLDER = 'headers'

const keyOf = (sourceId: string): string => `header.${sourceId}`

export const isHeaderName = (name: string): boolean =>
  /^[\w!#$%&'*+.^`|~-]+$/.test(name)
export const isHeaderValue = (value: string): boolean => /^[ -~]+$/.test(value)

/** Binding it to an origin means that a project from someone else cannot point it elsewhere. */
export const secretFor = (
  address: string,
  name: string,
  value: string
): SecretHeader => ({ origin: new URL(address).origin, name, value })

export const storeSecret = async (
  sourceId: string,
  secret: SecretHeader
): Promise<void> => {
  await files.write(`${INDEX_FOLDER}/${sourceId}`, new Uint8Array())
  await secrets.write(keyOf(sourceId), JSON.stringify(secret))
}

/** Null too for a project that came from another device, since headers never travel. */
export const readSecret = async (
  source: Source
): Promise<SecretHeader | null> => {
  const stored =
    source.headers.length > 0 ? await secrets.read(keyOf(source.id)) : null
  return stored ? (JSON.parse(stored) as SecretHeader) : null
}

/** Copies of a layer or a project share a header, so it goes only once no source names it. */
export const forgetUnusedSecrets = async (): Promise<void> => {
  const indexed = await files.list(INDEX_FOLDER)
  if (indexed.length === 0) return
  const layers = await Promise.all((await listProjectIds()).map(listLayers))
  const used = new Set(layers.flat().map(layer => layer.sourceId))
  for (const { name } of indexed.filter(entry => !used.has(entry.name))) {
    await secrets.remove(keyOf(name))
    await files.remove(`${INDEX_FOLDER}/${name}`)
  }
}
