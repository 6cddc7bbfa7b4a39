import { writeFileSync } from 'node:fs'

import type { Page } from '@playwright/test'

import { hasMapServer, startMapServer } from '../offline/mapServer'
import { allow, enterUrl, submitUrl } from '../offline/support'
import {
  answer,
  choose,
  createProject,
  expect,
  mapDrawn,
  openLayer,
  review,
  tap,
  test
} from '../support'
import { hydrants } from './support'

const layer = (
  name: string,
  type: string,
  epsg: number,
  data: string,
  served = epsg
) => `
  LAYER
    NAME "${name}" TYPE ${type} STATUS ON PROJECTION "init=epsg:${epsg}" END ${data}
    METADATA "wfs_title" "${name}" "wfs_srs" "EPSG:${served}" "gml_include_items" "all" "gml_types" "auto" "gml_featureid" "id" END
  END`

const mapFile = (hydrantFile: string, wellFile: string) => {
  const well = `EXTENT 490000 5530000 510000 5550000 CONNECTIONTYPE OGR CONNECTION "${wellFile}"`
  return `MAP
    NAME "farm" EXTENT 8 49 11 51
    WEB METADATA "wfs_title" "Farm" "ows_enable_request" "*" "wfs_maxfeatures" "1000" END END
    ${layer('Hydrants', 'POINT', 4326, `CONNECTIONTYPE OGR CONNECTION "${hydrantFile}"`)}
    ${[4326, 25832, 3035].map(epsg => layer(`Well${epsg}`, 'POINT', 25832, well, epsg)).join('')}
    ${layer('Fields', 'POLYGON', 4326, 'EXTENT 10 50 10.1 50.07 FEATURE POINTS 10 50 10.1 50 10.1 50.07 10 50.07 10 50 END POINTS 10.02 50.02 10.04 50.02 10.04 50.04 10.02 50.02 END END')}
  END`
}

const expectLayer = async (
  page: Page,
  address: string,
  name: string,
  facts: string[]
) => {
  await enterUrl(page, address, { 'Layer name': 'Added' })
  await tap(page, 'Add Layer')
  await choose(page, 'Layer', name)
  await submitUrl(page)
  await openLayer(page, 'Added')
  const details = page.getByRole('region', { name: 'Added' })
  for (const fact of facts) await expect(details).toContainText(fact)
  await mapDrawn(page)
  if (name === 'Fields') await review(page, 'wfs')
  await tap(page, 'Remove')
  await answer(page, 'Remove')
  await expect(details).toBeHidden()
  await tap(page, 'Close')
}

test(
  'layers of a real WFS come whole and in place, whichever axis it puts first',
  { tag: '@services' },
  async ({ device }, testInfo) => {
    test.skip(!hasMapServer, 'MapServer is not installed')
    const write = (name: string, features: object[]) => {
      writeFileSync(
        testInfo.outputPath(name),
        JSON.stringify({ type: 'FeatureCollection', features })
      )
      return testInfo.outputPath(name)
    }
    const well = {
      ...hydrants(1)[0],
      geometry: { type: 'Point', coordinates: [500000, 5540000] }
    }
    const server = await startMapServer(
      mapFile(
        write('hydrants.geojson', hydrants(2500)),
        write('well.geojson', [well])
      )
    )
    allow(device, server.url)
    const { page } = device
    await createProject(page)

    try {
      for (const version of ['2.0.0', '1.1.0']) {
        const address = `${server.url}/wfs?map=farm${version === '1.1.0' ? '&VERSION=1.1.0' : ''}`
        await expectLayer(page, address, 'Hydrants', [
          '2,500 features · Read-only',
          `WFS ${version}`,
          '10, 50, 10.049, 50.049'
        ])
        for (const epsg of version === '1.1.0' ? [4326] : [4326, 25832, 3035])
          await expectLayer(page, address, `Well${epsg}`, [
            `EPSG:${epsg}`,
            '1 feature · Read-only',
            '9, 50.01232, 9, 50.01232'
          ])
      }
      await expectLayer(page, `${server.url}/wfs?map=farm`, 'Fields', [
        '1 feature',
        '10, 50, 10.1, 50.07'
      ])
    } finally {
      await server.stop()
    }
  }
)
