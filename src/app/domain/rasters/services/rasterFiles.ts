import { v4 as uuid } from 'uuid'

import {
  isRemoteSource,
  type RasterLayer
} from '/app/domain/rasters/models/RasterLayer'
import { readSecret } from '/app/domain/sources/services/secretHeaders'
import { isSilence } from '/app/domain/sources/services/serverFaults'
import { projectFolder } from '/app/domain/storage/services/paths'
import type { FileRequest, JobFile, Jobs } from '/engine/jobs/types'
import type {
  RasterJobs,
  RasterRef,
  RasterStore
} from '/engine/jobs/types/rasters'
import { UserError } from '/errors/UserError'
import type { WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'

import { cachedFile, fetchFile, type Server } from './remoteFiles'

/** Where a raster's files are: by their paths on this device, or on a server. */
export type Location = { pathOf: (key: string) => string | undefined } | Server

export interface RasterJobOptions extends WorkOptions {
  files?: JobFile[]
  /** Hears of a request that failed, also where the job goes on without it. */
  onFault?: (error: unknown) => void
}

/** A raster's files lie side by side in its folder, under names that a package can hold. */
export const storedPath = (folder: string, key: string): string =>
  `${folder}/f-${key.replace(/[^\w./-]/g, char => `@${char.charCodeAt(0)}@`).replace(/\//g, '+')}`

/** Runs a job of the engine, and hands it each file that it asks for. */
export const runWithFiles = async <Name extends keyof RasterJobs>(
  name: Name,
  params: Jobs[Name]['params'] & { store: RasterStore },
  location: Location,
  { files: inputs = [], onFault, ...options }: RasterJobOptions = {}
): Promise<Jobs[Name]['result']> => {
  if ('pathOf' in location) {
    const provide = async ({ key }: FileRequest): Promise<string | null> => {
      const path = location.pathOf(key)
      if (path && (await files.size(path)) !== null) return path
      if (key.startsWith('/')) return null
      throw new UserError('rasters.error.fileMissing')
    }
    return engine.run(name, inputs, params, { ...options, provide })
  }

  const folder = stagingPath()
  let silence: UserError | undefined
  const fetch = async (request: FileRequest): Promise<Uint8Array | null> => {
    // Each further request would wait for its own timeout.
    if (silence) throw silence
    try {
      return await fetchFile({ ...location, signal: options.signal }, request)
    } catch (error) {
      if (isSilence(error)) silence = error as UserError
      onFault?.(error)
      throw error
    }
  }
  const provide = async (request: FileRequest): Promise<string | null> => {
    const bytes = await cachedFile(params.store.id, request, () =>
      fetch(request)
    )
    if (!bytes) return null
    const path = `${folder}/${uuid()}`
    await files.write(path, bytes)
    return path
  }
  return engine
    .run(name, inputs, params, { ...options, provide })
    .finally(() => void files.remove(folder).catch(() => undefined))
}

export const layerFolder = ({ projectId, source }: RasterLayer): string => {
  if (source.cachedPath === null)
    throw new UserError('rasters.error.fileMissing')
  return `${projectFolder(projectId)}/${source.cachedPath}`
}

/** Runs a job on a layer's raster. */
export const runOnRaster = async <
  Name extends Exclude<keyof RasterJobs, 'findRasters'>
>(
  name: Name,
  layer: RasterLayer,
  params: Omit<Jobs[Name]['params'], keyof RasterRef>,
  options?: RasterJobOptions
): Promise<Jobs[Name]['result']> => {
  const { source } = layer
  const { id, raster } = source
  const isRemote = isRemoteSource(source)
  const store = { id, format: raster.format, isRemote }
  const folder = isRemote ? null : layerFolder(layer)
  return runWithFiles(
    name,
    { ...params, store, raster } as Jobs[Name]['params'],
    folder
      ? { pathOf: key => storedPath(folder, key) }
      : { address: source.uri, secret: await readSecret(source) },
    options
  )
}
