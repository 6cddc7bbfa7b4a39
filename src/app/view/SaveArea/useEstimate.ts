import { useQuery } from '@tanstack/react-query'

import { MAX_TILES_PER_LAYER } from '/app/domain/offline/models/SavedArea'
import {
  meanTileBytes,
  partFor,
  roomNeeded,
  tileCountOf
} from '/app/domain/offline/services/planArea'
import { REQUESTS_PER_SECOND } from '/app/domain/offline/services/politeFetch'
import { sizeText } from '/app/domain/offline/services/sizeText'
import type { TileLayer } from '/app/domain/sources/models/TileLayer'
import { namingSource } from '/app/domain/sources/services/serverFaults'
import type { Box } from '/geo/types'
import { cancellable } from '/libs/async/cancellable'
import { delay } from '/libs/async/delay'
import { files } from '/libs/files'
import { errorText, t } from '/locales/translate'

/** Sampling makes requests, so it waits for the frame and the slider to rest. */
const REST_MS = 400

export interface Estimate {
  message: string
  tone: 'info' | 'warning' | 'error'
  canSave: boolean
}

const sum = (numbers: number[]): number =>
  numbers.reduce((total, number) => total + number, 0)

const measure = async (
  layers: TileLayer[],
  detail: number,
  box: Box,
  signal: AbortSignal
): Promise<{ bytes: number; free: number }> => {
  await cancellable(delay(REST_MS), signal)
  const sizes = layers.map(async layer => {
    const part = partFor(layer, detail)
    return (
      tileCountOf(part, box) *
      (await meanTileBytes(layer.source, part, box, signal).catch(
        namingSource(layer.name)
      ))
    )
  })
  return { bytes: sum(await Promise.all(sizes)), free: await files.freeBytes() }
}

export const useEstimate = (
  layers: TileLayer[],
  detail: number,
  box: Box,
  isOffline: boolean
): Estimate => {
  const counts = layers.map(layer => tileCountOf(partFor(layer, detail), box))
  const count = sum(counts)
  const isTooLarge = Math.max(...counts) > MAX_TILES_PER_LAYER
  const { data, error } = useQuery({
    queryKey: ['areaEstimate', layers.map(layer => layer.id), detail, box],
    queryFn: ({ signal }) => measure(layers, detail, box, signal),
    enabled: count > 0 && !isTooLarge && !isOffline
  })
  const refusal = (message: string): Estimate => ({
    message,
    tone: 'error',
    canSave: false
  })

  if (isOffline) return refusal(t('offline.needsSignal'))
  if (layers.length === 0)
    return {
      message: t('offline.save.chooseLayer'),
      tone: 'info',
      canSave: false
    }
  if (count === 0) return refusal(t('offline.save.nothingHere'))
  if (isTooLarge)
    return refusal(
      t('offline.save.tooManyTiles', { limit: MAX_TILES_PER_LAYER })
    )
  if (error)
    return {
      message: t('offline.save.noEstimate', {
        count,
        reason: errorText(error)
      }),
      tone: 'warning',
      canSave: true
    }
  if (!data)
    return {
      message: t('offline.save.estimating', { count }),
      tone: 'info',
      canSave: false
    }

  const free = sizeText(data.free)
  if (roomNeeded(data.bytes) > data.free)
    return refusal(
      t('offline.save.noRoom', { size: sizeText(roomNeeded(data.bytes)), free })
    )
  const minutes = Math.ceil(count / REQUESTS_PER_SECOND / 60)
  return {
    message: t('offline.save.estimate', {
      size: sizeText(data.bytes),
      free,
      count,
      minutes
    }),
    tone: 'info',
    canSave: true
  }
}
