import { useEffect, useRef } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Renderer, Style } from '/app/domain/styling/models/Style'
import { withRenderer } from '/app/domain/styling/services/classify'
import { overridingOwn } from '/app/domain/styling/services/ownSymbols'
import { fitToData } from '/app/domain/styling/services/restyle'
import { suggestField } from '/app/domain/styling/services/suggestField'
import { changeLayer, type Task, useTask } from '/app/view/data'

import { historyOf } from './styleHistory'

export interface StyleEditor {
  layer: FeatureLayer
  style: Style
  task: Task
  /** Changes to one `control` in quick succession, as in a drag, are undone as one. */
  set: (changes: Partial<Style>, control?: string) => void
  /** For changes that call for reading the data. */
  refit: (changes: Partial<Style>) => void
  chooseRenderer: (renderer: Renderer) => void
  undo: (() => void) | undefined
  redo: (() => void) | undefined
}

export const useStyleEditor = (layer: FeatureLayer): StyleEditor => {
  const task = useTask()
  const { style } = layer
  const history = historyOf(layer)
  const latest = useRef(layer)
  const reading = useRef<Promise<unknown>>(null)
  useEffect(() => void (latest.current = layer))

  const set: StyleEditor['set'] = (
    changes,
    control = Object.keys(changes).join()
  ) => {
    const { current } = latest
    history.record(current.style, control)
    latest.current = {
      ...current,
      style: { ...current.style, ...overridingOwn(current.style, changes) }
    }
    changeLayer(current, { style: latest.current.style })
  }

  /** The latest choice wins over one that is still being read. */
  const fit = (prepare: () => Promise<Style> | Style): void => {
    task.cancel()
    reading.current = Promise.resolve(reading.current).then(() =>
      task.run(async ({ signal }) => {
        const before = latest.current.style
        const fitted = await fitToData(latest.current, await prepare(), signal)
        const changed = Object.entries(fitted).filter(
          ([key, value]) => before[key as keyof Style] !== value
        )
        if (!signal.aborted)
          set(Object.fromEntries(changed), `fit-${Date.now()}`)
      })
    )
  }

  const step = (next: Style | undefined): void =>
    next && changeLayer(layer, { style: next })

  return {
    layer,
    style,
    task,
    set,
    refit: changes => fit(() => ({ ...latest.current.style, ...changes })),
    chooseRenderer: renderer =>
      fit(async () => ({
        ...withRenderer(latest.current.style, renderer),
        field:
          renderer === 'categorized' || renderer === 'graduated'
            ? await suggestField(layer, renderer)
            : null
      })),
    undo: history.canUndo() ? () => step(history.undo(style)) : undefined,
    redo: history.canRedo() ? () => step(history.redo(style)) : undefined
  }
}
