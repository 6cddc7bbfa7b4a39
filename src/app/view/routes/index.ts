import { type AboutPanels, aboutRoutes, type AboutScreens } from './about'
import {
  type CollectingPanels,
  collectingRoutes,
  type CollectingScreens
} from './collecting'
import {
  type EditingPanels,
  editingRoutes,
  type EditingScreens
} from './editing'
import {
  type ExchangePanels,
  exchangeRoutes,
  type ExchangeScreens
} from './exchange'
import { type FilesPanels, filesRoutes, type FilesScreens } from './files'
import { type FindPanels, findRoutes, type FindScreens } from './find'
import {
  type OfflinePanels,
  offlineRoutes,
  type OfflineScreens
} from './offline'
import { type PluginPanels, pluginRoutes, type PluginScreens } from './plugins'
import { type RasterPanels, rasterRoutes, type RasterScreens } from './rasters'
import { type ScenePanels, sceneRoutes, type SceneScreens } from './scene'
import {
  type ServicePanels,
  serviceRoutes,
  type ServiceScreens
} from './services'
import { type SqlPanels, sqlRoutes, type SqlScreens } from './sql'
import { type StoryPanels, storyRoutes, type StoryScreens } from './stories'
import { type TablePanels, tableRoutes, type TableScreens } from './table'
import { type ToolPanels, toolRoutes, type ToolScreens } from './tools'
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
  TablePanels &
  OfflinePanels &
  ExchangePanels &
  RasterPanels &
  ServicePanels &
  ScenePanels &
  SqlPanels &
  ToolPanels &
  StoryPanels &
  PluginPanels &
  AboutPanels
export type ScreenProps = ViewingScreens &
  FilesScreens &
  FindScreens &
  CollectingScreens &
  EditingScreens &
  TableScreens &
  OfflineScreens &
  ExchangeScreens &
  RasterScreens &
  ServiceScreens &
  SceneScreens &
  SqlScreens &
  ToolScreens &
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
