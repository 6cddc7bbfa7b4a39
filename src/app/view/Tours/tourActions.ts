import Pencil from 'lucide-react-native/icons/pencil'
import Timer from 'lucide-react-native/icons/timer'
import Trash from 'lucide-react-native/icons/trash'

import {
  MAX_TOUR_NAME_LENGTH,
  type Tour,
  TOUR_SECONDS
} from '/app/domain/stories/models/Tour'
import { parseDuration, tourStore } from '/app/domain/stories/services/tours'
import { t } from '/locales/translate'
import { askChoice, askText, confirm } from '/ui/Dialog/prompts'

type TourAction = (projectId: string, tour: Tour) => Promise<void>

const setDuration: TourAction = async (projectId, tour) => {
  const text = await askText({
    title: t('stories.tours.setDuration'),
    label: t('stories.tours.duration'),
    action: t('common.save'),
    initial: String(tour.durationMs / 1000),
    keyboardType: 'decimal-pad',
    check: typed =>
      parseDuration(typed) ? null : t('stories.tours.badDuration', TOUR_SECONDS)
  })
  const durationMs = text && parseDuration(text)
  if (durationMs) await tourStore.save(projectId, { ...tour, durationMs })
}

const rename: TourAction = async (projectId, tour) => {
  const name = await askText({
    title: t('common.rename'),
    label: t('stories.tours.name'),
    action: t('common.save'),
    initial: tour.name,
    maxLength: MAX_TOUR_NAME_LENGTH
  })
  if (name) await tourStore.save(projectId, { ...tour, name })
}

const remove: TourAction = async (projectId, { id, name }) => {
  const agreed = await confirm({
    title: t('stories.tours.delete', { name }),
    message: t('stories.tours.deleteMessage'),
    action: t('common.delete'),
    danger: true
  })
  if (agreed) await tourStore.remove(projectId, id)
}

export const showTourMenu: TourAction = async (projectId, tour) => {
  const action = await askChoice<TourAction>({
    title: tour.name,
    options: [
      {
        icon: Timer,
        title: t('stories.tours.setDuration'),
        value: setDuration
      },
      { icon: Pencil, title: t('common.rename'), value: rename },
      { icon: Trash, title: t('common.delete'), danger: true, value: remove }
    ]
  })
  await action?.(projectId, tour)
}
