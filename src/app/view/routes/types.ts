import type { ComponentType } from 'react'

/** Props by name, for the screens or panels of one area. */
type Components<PropsByName> = {
  [Name in keyof PropsByName]?: ComponentType<PropsByName[Name]>
}

/** What one area of the app adds to it. Use `lazyView` for all that Projects does not need. */
export interface Routes<Panels = unknown, Screens = unknown> {
  /** Shown over the live map: a bottom sheet, or a bar of tools. */
  panels?: Components<Panels>
  /** Shown full-screen, on the navigation stack. */
  screens?: Components<Screens>
  /** Mounted with the map, in a column under its title: banners, badges, or nothing visible. */
  mapCompanions?: ComponentType[]
  /** Mounted once for the whole app. */
  appCompanions?: ComponentType[]
  /** The same, but only once a map is expected, so that start-up does not load them. */
  lateCompanions?: ComponentType[]
  settingsSections?: ComponentType[]
}
