import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'

import type { Slide } from '/app/domain/stories/models/Slide'
import {
  moveSlide,
  nextSlide,
  slideStore
} from '/app/domain/stories/services/slides'
import { useProjectItems } from '/app/view/data'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { useIs3d } from '/app/view/Scene/useIs3d'
import { errorText, t } from '/locales/translate'
import { askChoice, confirm } from '/ui/Dialog/prompts'
import { toastError } from '/ui/Toast'

import { useCameraReader } from './presentation'
import { useOpenIn3d } from './useOpenIn3d'

interface StoryState {
  /** Undefined while they load. */
  slides: Slide[] | undefined
  error: string | null
  /** A layer that a merge removed stays in a slide's list, for when the merge is undone. */
  layerCount: (slide: Slide) => number
  add: () => void
  edit: (slide: Slide) => void
  play: (from: number) => void
  showMenu: (slide: Slide) => void
}

export const useStory = (): StoryState => {
  const { project, layers } = useOpenProject()
  const { open } = usePanels()
  const is3d = useIs3d()
  const openIn3d = useOpenIn3d()
  const readCamera = useCameraReader()
  const { data, error } = useProjectItems(slideStore, project.id)
  const slides = data ?? []
  const play = (from: number): void =>
    openIn3d(
      slides.some(slide => slide.is3d),
      () => open('storyPlayer', { slides, from })
    )

  const remove = async ({ id, title }: Slide): Promise<void> => {
    const agreed = await confirm({
      title: t('stories.deleteSlide', { title }),
      message: t('stories.deleteSlideMessage'),
      action: t('common.delete'),
      danger: true
    })
    if (agreed) await slideStore.remove(project.id, id)
  }

  const showMenu = async (slide: Slide): Promise<void> => {
    const index = slides.indexOf(slide)
    const moveTo = (to: number) => () =>
      moveSlide(project.id, slides, index, to)
    const action = await askChoice<() => void | Promise<void>>({
      title: slide.title,
      options: [
        {
          icon: Play,
          title: t('stories.playFromHere'),
          value: () => play(index)
        },
        {
          icon: ArrowUp,
          title: t('stories.moveUp'),
          disabled: index === 0,
          value: moveTo(index - 1)
        },
        {
          icon: ArrowDown,
          title: t('stories.moveDown'),
          disabled: index === slides.length - 1,
          value: moveTo(index + 1)
        },
        {
          icon: Trash,
          title: t('common.delete'),
          danger: true,
          value: () => remove(slide)
        }
      ]
    })
    await action?.()
  }

  return {
    slides: data,
    error: error && errorText(error),
    layerCount: ({ visibleLayerIds }) =>
      layers.filter(({ id }) => visibleLayerIds.includes(id)).length,
    add: () =>
      open('slide', {
        slide: { ...nextSlide(slides, readCamera().seen, layers), is3d },
        isNew: true
      }),
    edit: slide =>
      openIn3d(!!slide.is3d, () => open('slide', { slide, isNew: false })),
    play,
    showMenu: slide => void showMenu(slide).catch(toastError)
  }
}
