import type { Slide } from '/app/domain/stories/models/Slide'
import type { Tour } from '/app/domain/stories/models/Tour'

import { lazyView } from './lazyView'
import type { Routes } from './types'

export interface StoryPanels {
  story: Record<never, never>
  slide: { slide: Slide; isNew: boolean }
  storyPlayer: { slides: Slide[]; from: number }
  tours: Record<never, never>
  tourRecorder: Record<never, never>
  tourPlayer: { tour: Tour }
}

export interface StoryScreens {
  exportHtml: { projectId: string }
}

export const storyRoutes: Routes<StoryPanels, StoryScreens> = {
  panels: {
    story: lazyView(() => import('/app/view/Story'), 'StoryPanel'),
    slide: lazyView(() => import('/app/view/StorySlide'), 'SlidePanel'),
    storyPlayer: lazyView(() => import('/app/view/StoryPlayer'), 'StoryPlayer'),
    tours: lazyView(() => import('/app/view/Tours'), 'ToursPanel'),
    tourRecorder: lazyView(
      () => import('/app/view/Tours/Recorder'),
      'TourRecorder'
    ),
    tourPlayer: lazyView(() => import('/app/view/Tours/Player'), 'TourPlayer')
  },
  screens: {
    exportHtml: lazyView(
      () => import('/app/view/ExportHtml'),
      'ExportHtmlScreen'
    )
  }
}
