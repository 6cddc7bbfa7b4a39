import { type ComponentType, createElement, lazy, useState } from 'react'

const loaders = new Map<unknown, () => Promise<unknown>>()

/** `lazy` for a named export: `lazyView(() => import('/app/view/Settings'), 'SettingsScreen')`. */
export const lazyView = <Name extends string, Props extends object>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name
): ComponentType<Props> => {
  let loaded: ComponentType<Props> | undefined
  const loader = async (): Promise<{ default: ComponentType<Props> }> => ({
    default: (loaded = (await load())[name])
  })
  const Lazy = lazy(loader) as ComponentType<Props>

  // `lazy` suspends even when its module is there, and React then holds the view back for 300 ms.
  const View: ComponentType<Props> = props => {
    const [Component] = useState(() => loaded ?? Lazy)
    return createElement(Component, props)
  }
  loaders.set(View, loader)
  return View
}

/** Loads views before they are opened. One that fails says so when it is opened. */
export const preloadViews = (views: unknown[]): void =>
  void Promise.allSettled(views.map(view => loaders.get(view)?.()))
