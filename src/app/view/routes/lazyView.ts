import { type ComponentType, createElement, useEffect, useState } from 'react'

const loaders = new Map<unknown, () => Promise<unknown>>()

/**
 * A view that loads when it is first shown: `lazyView(() => import('/app/view/Settings'), 'SettingsScreen')`.
 * It does not suspend, because React holds back whatever has suspended for 300 ms.
 */
export const lazyView = <Name extends string, Props extends object>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name
): ComponentType<Props> => {
  let loaded: ComponentType<Props> | undefined
  const loader = async (): Promise<ComponentType<Props>> =>
    (loaded = (await load())[name])

  const View: ComponentType<Props> = props => {
    const [{ Component, error }, setOutcome] = useState<{
      Component?: ComponentType<Props>
      error?: unknown
    }>({ Component: loaded })
    useEffect(() => {
      if (!Component)
        loader().then(
          view => setOutcome({ Component: view }),
          (reason: unknown) => setOutcome({ error: reason })
        )
    }, [Component])
    if (error) throw error
    return Component ? createElement(Component, props) : null
  }
  loaders.set(View, loader)
  return View
}

/** Loads views before they are opened. One that fails says so when it is opened. */
export const preloadViews = (views: unknown[]): void =>
  void Promise.allSettled(views.map(view => loaders.get(view)?.()))
