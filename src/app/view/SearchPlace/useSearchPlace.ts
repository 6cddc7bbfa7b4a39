import { useState } from 'react'

import type { Place } from '/app/domain/geocoding/models/Geocoder'
import { searchPlaces } from '/app/domain/geocoding/services/searchPlaces'
import { type Task, useTask } from '/app/view/data'
import { usePanels } from '/app/view/Map/stage'

interface SearchPlace {
  query: string
  setQuery: (query: string) => void
  /** Null until a search has been answered. */
  places: Place[] | null
  task: Task
  search: () => void
  show: (place: Place) => void
}

export const useSearchPlace = (): SearchPlace => {
  const [query, setQuery] = useState('')
  const [places, setPlaces] = useState<Place[] | null>(null)
  const task = useTask()
  const panels = usePanels()

  const show = ({ name, lon, lat }: Place): void =>
    panels.replace('place', { name, lonLat: [lon, lat] })

  const search = async (): Promise<void> => {
    if (!query.trim()) return
    setPlaces(null)
    const found = await task.run(controls => searchPlaces(query, controls))
    if (found?.[0] && found.length === 1) show(found[0])
    else if (found) setPlaces(found)
  }

  return { query, setQuery, places, task, search: () => void search(), show }
}
