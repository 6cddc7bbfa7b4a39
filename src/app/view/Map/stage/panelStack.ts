import type { PanelName, PanelProps, PanelRequest } from '/app/view/routes'
import { createSignal, type Signal } from '/ui/signal'

type Show = <Name extends PanelName>(
  name: Name,
  props: PanelProps[Name]
) => void

/** Only the top panel is mounted. These are a panel's own decisions, so they pass its guard. */
export interface Panels {
  open: Show
  replace: Show
  close: () => void
  closeAll: () => void
}

export interface PanelStack extends Panels {
  entries: Signal<(PanelRequest & { key: number })[]>
  guard: Signal<(() => Promise<boolean> | boolean) | null>
  /** Does `act` if the top panel agrees to be left. */
  leave: (act: () => void) => void
  /** Shows a panel in place of all the others, if the top one agrees to be left. */
  start: Show
}

export const createPanelStack = (): PanelStack => {
  const entries: PanelStack['entries'] = createSignal<
    ReturnType<PanelStack['entries']['get']>
  >([])
  const guard = createSignal<ReturnType<PanelStack['guard']['get']>>(null)
  let nextKey = 0

  const showAfter =
    (dropped: number): Show =>
    (name, props) =>
      entries.set([
        ...entries.get().slice(0, Math.max(0, entries.get().length - dropped)),
        { ...({ name, props } as PanelRequest), key: nextKey++ }
      ])

  const leave = (act: () => void): void => {
    const ask = guard.get()
    if (!ask) return act()
    void Promise.resolve(ask()).then(agreed => agreed && act())
  }

  return {
    entries,
    guard,
    open: showAfter(0),
    replace: showAfter(1),
    close: () => entries.set(entries.get().slice(0, -1)),
    closeAll: () => entries.set([]),
    leave,
    start: (name, props) => leave(() => showAfter(Infinity)(name, props))
  }
}
