import { type ReactNode, useEffect } from 'react'

import { routes } from '/app/view/routes'
import { preloadViews } from '/app/view/routes/lazyView'
import { engine } from '/libs/engine'
import { useSignal } from '/ui/signal'

import { Companions } from './Companions'
import { isMapExpected } from './mapExpected'

/** Gets the map and the engine ready while the user looks for a project, names one or picks a file. Projects needs neither. */
export const WarmUp = (): ReactNode => {
  const isExpected = useSignal(isMapExpected)
  useEffect(() => {
    if (!isExpected) return
    engine.warmUp()
    preloadViews([routes.screens.map, ...routes.mapCompanions])
  }, [isExpected])

  return isExpected && <Companions of={routes.lateCompanions} />
}
