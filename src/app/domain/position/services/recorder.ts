import { onChange } from '/app/domain/changes/services/changeEvents'
import { readFeatureLayer } from '/app/domain/layers/services'
import type { Track } from '/app/domain/position/models/Track'
import { watchReadings } from '/app/domain/position/services/freshFix'
import { isFresh, type Reading } from '/app/domain/position/services/freshness'
import { storeChunk } from '/app/domain/position/services/trackDrafts'
import {
  advanceTrack,
  tipAfter
} from '/app/domain/position/services/trackFilter'
import {
  stepLength,
  walkedLength
} from '/app/domain/position/services/trackShape'
import { readSettings } from '/app/domain/settings/services/settings'
import { keepAwake } from '/libs/keepAwake'
import { location } from '/libs/location'
import { errorText, t } from '/locales/translate'

const CHUNK_POINTS = 50

export interface Recording {
  track: Track
  lengthM: number
  isPaused: boolean
  /** Why the latest fix could not be stored. The next one tries again. */
  error: string | null
}

// The one recording lives outside the screens, so it goes on while points are collected beside it.
let recording: Recording | null = null
let stopListening: (() => void) | null = null
/** The chunk that is being written, and the index of its first point. */
let open = { index: 0, start: 0 }
const listeners = new Set<() => void>()

const publish = (next: Recording | null): void => {
  recording = next
  for (const listener of listeners) listener()
}

export const currentRecording = (): Recording | null => recording

export const onRecording = (listener: () => void): (() => void) => {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

const store = async (track: Track): Promise<void> => {
  const points = track.points.slice(open.start)
  let error: string | null = null
  try {
    await storeChunk(track, open.index, points)
    // A chunk is closed only once all of it is known to be stored.
    if (points.length >= CHUNK_POINTS && recording?.track === track) {
      open = { index: open.index + 1, start: track.points.length }
    }
  } catch (reason) {
    error = errorText(reason)
  }
  if (recording && recording.error !== error) publish({ ...recording, error })
}

export const resumeRecording = (): void => {
  if (!recording?.isPaused) return
  let tip = tipAfter(recording.track.points)

  const onReading = (reading: Reading): void => {
    if (!recording || !isFresh(reading, Date.now())) return
    const { filters, points } = recording.track
    const before = tip.last
    tip = advanceTrack(tip, reading.fix, filters, readSettings().antennaHeightM)
    if (!tip.last || tip.last === before) return

    const track = { ...recording.track, points: [...points, tip.last] }
    const lengthM = recording.lengthM + stepLength(before, tip.last)
    publish({ ...recording, track, lengthM })
    void store(track)
  }

  const release = location.worksInBackground ? null : keepAwake.hold()
  const stop = watchReadings({
    onReading,
    onFault: fault => fault === 'denied' && pauseRecording(),
    background: {
      title: t('collecting.track.noticeTitle'),
      text: t('collecting.track.noticeText')
    }
  })
  stopListening = () => {
    stop()
    release?.()
  }
  publish({ ...recording, isPaused: false })
}

export const pauseRecording = (): void => {
  stopListening?.()
  stopListening = null
  if (recording) publish({ ...recording, isPaused: true })
}

/** Takes up a new or a recovered track, paused. Any other recording stays stored as a draft. */
export const loadRecording = (track: Track): void => {
  pauseRecording()
  open = { index: track.chunkCount, start: track.points.length }
  publish({
    track,
    lengthM: walkedLength(track.points),
    isPaused: true,
    error: null
  })
}

export const endRecording = (): void => {
  pauseRecording()
  publish(null)
}

// With its layer or project deleted, a recording has no screen left to stop it from.
onChange(({ topic, projectId }) => {
  const layer = recording?.track.layer
  if (layer?.projectId !== projectId) return
  if (topic === 'layers' || topic === 'projects') {
    readFeatureLayer(projectId, layer.id).catch(endRecording)
  }
})
