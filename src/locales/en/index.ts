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
import projects from './projects.json'
import storage from './storage.json'
import styling from './styling.json'
import table from './table.json'

export const en = {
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
  table
}
