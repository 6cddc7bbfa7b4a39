import { createRef } from 'react'
import { createRoot } from 'react-dom/client'

import { MapView } from '/libs/map'
import type { MapController, Viewport } from '/libs/map/types'

import { mapContract, type MapHarness, START } from '../map'

const observeClause = async (title: string): Promise<unknown> => {
  const box = document.body.appendChild(document.createElement('div'))
  box.style.cssText = 'position: fixed; width: 390px; height: 844px'
  const root = createRoot(box)
  const ref = createRef<MapController>()
  let settle: (viewport: Viewport) => void

  const harness: MapHarness = {
    show: props =>
      new Promise(resolve =>
        root.render(
          <MapView
            ref={ref}
            initialCamera={START}
            basemap="none"
            scheme="light"
            sources={[]}
            onIdle={() => resolve(ref.current!)}
            onSettle={viewport => settle?.(viewport)}
            {...props}
          />
        )
      ),
    move: act =>
      new Promise(resolve => {
        settle = resolve
        act(ref.current!)
      })
  }
  const observed = await mapContract[title]!.observe(harness)
  root.unmount()
  box.remove()
  return observed
}

const check = async (): Promise<object> => {
  const observed: Record<string, unknown> = {}
  const expected: Record<string, unknown> = {}
  for (const [title, clause] of Object.entries(mapContract)) {
    expected[title] = clause.expected
    observed[title] = await observeClause(title)
  }
  return { observed, expected }
}

Object.assign(window, { check })
