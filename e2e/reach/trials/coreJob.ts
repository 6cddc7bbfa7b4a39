// Runs in the page. The first visit is online; the second is after a restart, with the host gone.
import { strFromU8, unzipSync } from 'fflate'

import {
  ask,
  download,
  fill,
  pick,
  press,
  see,
  seeColor,
  standAt,
  until
} from './pageActions'

const FIRST_LAYER_COLOR = '#e0561b'
const GREEN = '#11916a'
const PHOTO_COLOR = '#c026d3'

const points = JSON.stringify({
  type: 'FeatureCollection',
  features: Array.from({ length: 100 }, (_, value) => ({
    type: 'Feature',
    properties: { value },
    geometry: {
      type: 'Point',
      coordinates: [10 + (value % 10) / 100, 50 + Math.floor(value / 10) / 100]
    }
  }))
})

const photo = async () => {
  const canvas = new OffscreenCanvas(640, 480)
  const context = canvas.getContext('2d')!
  context.fillStyle = PHOTO_COLOR
  context.fillRect(0, 0, 640, 480)
  return new File([await canvas.convertToBlob()], 'photo.png')
}

const firstVisit = {
  'make a project': async () => {
    await press('New Project')
    await fill('Project name', 'Survey')
    await press('Create')
  },
  'import and draw GeoJSON': async () => {
    await press('Add Data')
    await pick('Choose files', new File([points], 'pts.geojson'))
    await see(/Added pts/)
    await seeColor(FIRST_LAYER_COLOR)
  },
  'read the table': async () => {
    await press('Layers', 'pts', 'Attribute Table')
    await see(/100 rows/)
    await press('Back')
  },
  'style the layer': async () => {
    await press('Style', /^Colour: /, 'Green', 'Close')
    await seeColor(GREEN)
  },
  'keep the app': () =>
    until('the service worker', () => navigator.serviceWorker.controller)
}

const offlineVisit = {
  'reopen offline': async () => {
    await press('Survey')
    await seeColor(GREEN)
  },
  'collect a point with a photo': async () => {
    await press('More', 'New Layer', 'Field notes', 'Create')
    await see(/Field notes is ready/)
    await press('Collect')
    await see(/GPS ±4 m/)
    await fill('Name', 'Old oak')
    await pick('From gallery', await photo())
    await seeColor(PHOTO_COLOR)
    await press('Save')
    await see(/Saved/)
  }
}

const lastVisit = {
  'find the point and its photo': async () => {
    await press('Survey', 'More', 'Observations', /^Old oak/)
    await seeColor(PHOTO_COLOR)
  },
  'move the point': async () => {
    await press('Edit shape', 'Type')
    await fill(/./, '50.06, 10.07')
    await press('Place', 'Save')
    await see(/Edit shape/)
  },
  'export it': async () => {
    await press('Close', 'Layers', 'Field notes', 'Export', /^GeoJSON/)
    await see(/A zip with 1 photo/)
    const zip = unzipSync(await download('Export'))
    const text = strFromU8(zip['Field notes.geojson'])
    if (!/Old oak/.test(text) || !/\[10\.07, ?50\.06\]/.test(text))
      throw new Error(text)
  },
  'import a format not used before': async () => {
    const gpx = '<gpx version="1.1"><wpt lat="50" lon="10"/></gpx>'
    await press('Back', 'Close', 'Add Data')
    await pick('Choose files', new File([gpx], 'walk.gpx'))
    await see(/Added /)
  }
}

standAt(10.05, 50.05)
addEventListener('error', ({ message }) => void ask('failed', message))
addEventListener(
  'securitypolicyviolation',
  ({ violatedDirective }) => void ask('failed', violatedDirective)
)
try {
  const visit = [firstVisit, offlineVisit, lastVisit][
    Number(await ask('visit'))
  ]
  for (const [name, step] of Object.entries(visit)) {
    await step()
    await ask('passed', name)
  }
  await ask('done')
} catch (error) {
  await ask('failed', String(error))
}
