import { type ComponentType, lazy } from 'react'

/** `lazy` for a named export: `lazyView(() => import('/app/view/Settings'), 'SettingsScreen')`. */
export const lazyView = <Name extends string, Props>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name
): ComponentType<Props> =>
  lazy(async () => ({ default: (await load())[name] })) as ComponentType<Props>
