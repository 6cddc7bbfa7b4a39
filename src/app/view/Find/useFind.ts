import { useState } from 'react'
import { Keyboard } from 'react-native'

import {
  type FeatureLayer,
  isFeatureLayer
} from '/app/domain/layers/models/Layer'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import type { LonLat } from '/geo/types'

import { type Search, useSearch } from './useSearch'

interface FindState {
  text: string
  setText: (text: string) => void
  /** Top first. */
  layers: FeatureLayer[]
  search: Search
  showFeature: (layerId: string, featureId: number) => void
  showPlace: (lonLat: LonLat) => void
  /** Goes straight to typed coordinates. */
  submit: () => void
}

export const useFind = (initialText: string): FindState => {
  const panels = usePanels()
  const layers = useOpenProject().layers.filter(isFeatureLayer).reverse()
  const [text, setText] = useState(initialText)
  const search = useSearch(text, layers)

  /** Only the top panel is mounted, so the text is put where going back will find it. */
  const keepText = (): void => {
    Keyboard.dismiss()
    panels.replace('find', { text })
  }
  const showPlace = (lonLat: LonLat): void => {
    keepText()
    panels.open('place', { lonLat })
  }

  return {
    text,
    setText,
    layers,
    search,
    showPlace,
    showFeature: (layerId, featureId) => {
      keepText()
      panels.open('feature', { layerId, featureId, zoom: true })
    },
    submit: () => {
      if (search.text === text && search.places[0]) showPlace(search.places[0])
    }
  }
}
