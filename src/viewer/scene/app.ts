import { toByteArray } from 'base64-js'

// The phone's build puts `phoneHost` in its place.
import { host } from '/viewer/scene/browserHost'
import { createCaller } from '/workers/calls'

import { laneOf, type SceneEvent, type SceneRequests } from './protocol'

export const { pipe, readFile } = host

export const { call: askApp } = createCaller<SceneRequests>(
  laneOf(pipe, 'requests')
)

export const tellApp = (event: SceneEvent): void => void askApp('hear', event)

export const fromBase64 = (text: string | null): ArrayBuffer | null =>
  text === null ? null : (toByteArray(text).buffer as ArrayBuffer)
