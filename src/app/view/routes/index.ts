import { aboutRoutes, type AboutScreens } from './about'
import {
  type CollectingPanels,
  collectingRoutes,
  type CollectingScreens
} from './collecting'
import { type EditingPanels, editingRoutes } from './editing'
import {
  type ExchangePanels,
  exchangeRoutes,
  type ExchangeScreens
} from './exchange'
import { type FilesPanels, filesRoutes, type FilesScreens } from './files'
import { type FindPanels, findRoutes } from './find'
import { type OfflinePanels, offlineRoutes } from './offline'
import { pluginRoutes, type PluginScreens } from './plugins'
import { type RasterPanels, rasterRoutes } from './rasters'
import { sceneRoutes } from './scene'
import { serviceRoutes, type ServiceScreens } from './services'
import { sqlRoutes, type SqlScreens } from './sql'
import { type StoryPanels, storyRoutes, type StoryScreens } from './stories'
import { tableRoutes, type TableScreens } from './table'
import { type ToolPanels, toolRoutes } from './tools'
import type { Routes } from './types'
import {
  type ViewingPanels,
  viewingRoutes,
  type ViewingScreens
} from './viewing'

export type PanelProps = ViewingPanels &
  FilesPanels &
  FindPanels &
  CollectingPanels &
  EditingPanels &
  OfflinePanels &
  ExchangePanels &
  RasterPanels &
  ToolPanels &
  StoryPanels
export type ScreenProps = ViewingScreens &
  FilesScreens &
  CollectingScreens &
  TableScreens &
  ExchangeScreens &
  ServiceScreens &
  SqlScreens &
  StoryScreens &
  PluginScreens &
  AboutScreens

export type PanelName = keyof PanelProps
export type ScreenName = keyof ScreenProps
export type PanelRequest = {
  [Name in PanelName]: { name: Name; props: PanelProps[Name] }
}[PanelName]

type AppRoutes = Required<Routes<PanelProps, ScreenProps>>

const areas: Routes<PanelProps, ScreenProps>[] = [
  viewingRoutes,
  filesRoutes,
  findRoutes,
  collectingRoutes,
  editingRoutes,
  tableRoutes,
  offlineRoutes,
  exchangeRoutes,
  rasterRoutes,
  serviceRoutes,
  sceneRoutes,
  sqlRoutes,
  toolRoutes,
  storyRoutes,
  pluginRoutes,
  aboutRoutes
]

export const routes: AppRoutes = {
  panels: areas.reduce<AppRoutes['panels']>(
    (all, area) => ({ ...all, ...area.panels }),
    {}
  ),
  screens: areas.reduce<AppRoutes['screens']>(
    (all, area) => ({ ...all, ...area.screens }),
    {}
  ),
  mapCompanions: areas.flatMap(area => area.mapCompanions ?? []),
  appCompanions: areas.flatMap(area => area.appCompanions ?? []),
  lateCompanions: areas.flatMap(area => area.lateCompanions ?? []),
  settingsSections: areas.flatMap(area => area.settingsSections ?? [])
}
