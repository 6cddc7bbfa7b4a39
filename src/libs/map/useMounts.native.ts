import { useState } from 'react'

import { basemapSources } from './basemap'
import { type Mount, nextMounts } from './mounts'
import type { MapViewProps } from './types'

type Wanted = Pick<MapViewProps, 'sources' | 'basemap' | 'scheme'>

/** The mounts for these props, and a call that drops those whose replacements have loaded. */
export const useMounts = (wanted: Wanted): [Mount[], () => void] => {
  const [state, setState] = useState<{ wanted?: Wanted; mounts: Mount[] }>({
    mounts: []
  })
  const { sources, basemap, scheme } = wanted
  if (
    sources !== state.wanted?.sources ||
    basemap !== state.wanted.basemap ||
    scheme !== state.wanted.scheme
  ) {
    setState({
      wanted: { sources, basemap, scheme },
      mounts: nextMounts(state.mounts, [...basemapSources(wanted), ...sources])
    })
  }

  const retireReplaced = (): void =>
    setState(current => ({
      ...current,
      mounts: current.mounts.filter(mount => !mount.replacedBy)
    }))
  return [state.mounts, retireReplaced]
}
