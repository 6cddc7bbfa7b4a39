import { useSyncExternalStore } from 'react'

import {
  currentRecording,
  onRecording,
  type Recording
} from '/app/domain/position/services/recorder'

export const useRecording = (): Recording | null =>
  useSyncExternalStore(onRecording, currentRecording)
