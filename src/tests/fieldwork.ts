import { writeFileSync } from 'node:fs'
import path from 'node:path'

import { act, screen, waitFor } from '@testing-library/react-native'

import type { Feature } from '/app/domain/features/models/Feature'
import type { LayerRef } from '/app/domain/layers/models/LayerRecord'

import { fromApp, PATIENCE, press } from './app'
import { device, sendFix } from './device'
import { phone } from './phone'

/** The survey helpers of the running app. */
export const survey = (): typeof import('./survey') => fromApp('/tests/survey')

/** The receiver reports once, as soon as the app listens. */
export const reportFix: (
  ...fix: Parameters<typeof sendFix>
) => Promise<void> = async (...fix) => {
  await waitFor(() => expect(device.receivers.size).toBe(1), PATIENCE)
  await act(async () => sendFix(...fix))
}

/** A file for the camera or the gallery to give. All have one name, as those of two cameras may. */
export const photoFile = (content: string, bytes = 0): string => {
  const file = path.join(phone.folder(`camera/${content}`), 'IMG_0001.jpg')
  writeFileSync(file, content.padEnd(bytes))
  return file
}

export const openSurvey = (): Promise<void> => press(/^Survey/)

export const openFromMenu = async (entry: string): Promise<void> => {
  await press('More')
  await press(entry)
}

/** Saves the open form, and waits for it to close. */
export const saveForm = async (): Promise<void> => {
  await press('Save')
  await waitFor(
    () => expect(screen.queryByText('From gallery')).toBeNull(),
    PATIENCE
  )
}

export const layerNamed = async (name: string): Promise<LayerRef> => {
  const [project] = await fromApp(
    '/app/domain/projects/services'
  ).listProjects()
  const layers = await fromApp('/app/domain/layers/services').listLayers(
    project.id
  )
  return layers.find((layer: { name: string }) => layer.name === name)
}

/** What is stored in a layer, with each feature's values also by field name. */
export const storedIn = async (
  name: string
): Promise<(Feature & { named: object })[]> => {
  const layer = await survey().fresh(await layerNamed(name))
  return (await survey().allFeatures(layer)).map(feature => ({
    ...feature,
    named: Object.fromEntries(
      layer.table.fields.map(field => [field.name, feature.props[field.id]])
    )
  }))
}

/** Waits until a stored draft of the layer holds this text. */
export const draftHolds = (name: string, text: string): Promise<void> =>
  waitFor(async () => {
    const drafts = await fromApp('/app/domain/drafts/services').listDrafts(
      await layerNamed(name)
    )
    expect(JSON.stringify(drafts)).toContain(text)
  }, PATIENCE)
