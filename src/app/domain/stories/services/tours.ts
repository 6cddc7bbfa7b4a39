import { v4 as uuid } from 'uuid'

import { projectItems } from '/app/domain/projects/services/projectItems'
import { TOUR_SECONDS, tourSchema } from '/app/domain/stories/models/Tour'
import type { Keyframe } from '/geo/cameraPath'
import { t } from '/locales/translate'

export const tourStore = projectItems('tour', tourSchema)

/** Saves a recording at its own pace, under the first free name. */
export const addTour = async (
  projectId: string,
  keyframes: Keyframe[],
  is3d = false
): Promise<void> => {
  const names = (await tourStore.list(projectId)).map(({ name }) => name)
  const nameOf = (number: number): string =>
    t('stories.tours.defaultName', { number })
  let number = 1
  while (names.includes(nameOf(number))) number++

  const seconds = Math.round((keyframes.at(-1)?.t ?? 0) / 1000)
  const { min, max } = TOUR_SECONDS
  await tourStore.save(projectId, {
    id: uuid(),
    name: nameOf(number),
    keyframes,
    is3d,
    durationMs: Math.min(max, Math.max(min, seconds)) * 1000
  })
}

/** Milliseconds from typed seconds. Null for what is no duration of a tour. */
export const parseDuration = (text: string): number | null => {
  const seconds = /^\d+([.,]\d{1,2})?$/.test(text)
    ? Number(text.replace(',', '.'))
    : NaN
  return seconds >= TOUR_SECONDS.min && seconds <= TOUR_SECONDS.max
    ? Math.round(seconds * 1000)
    : null
}
