import about from './about.json'
import collecting from './collecting.json'
import common from './common.json'
import device from './device.json'
import drawing from './drawing.json'
import editing from './editing.json'
import exchange from './exchange.json'
import files from './files.json'
import find from './find.json'
import importing from './importing.json'
import layers from './layers.json'
import map from './map.json'
import offline from './offline.json'
import platform from './platform.json'
import plugins from './plugins.json'
import projects from './projects.json'
import rasters from './rasters.json'
import scene from './scene.json'
import services from './services.json'
import sql from './sql.json'
import storage from './storage.json'
import stories from './stories.json'
import styling from './styling.json'
import table from './table.json'
import tools from './tools.json'

export const fr = {
  collecting,
  common,
  device,
  drawing,
  editing,
  exchange,
  files,
  find,
  importing,
  layers,
  map,
  offline,
  platform,
  projects,
  storage,
  styling,
  rasters,
  services,
  scene,
  sql,
  tools,
  stories,
  plugins,
  about,
  table
}
