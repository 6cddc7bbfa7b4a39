import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import type { Page } from '@playwright/test'
import { unzipSync } from 'fflate'

import { SAMPLES } from '../files/support'
import { legendClasses, radio } from '../styling/support'
import {
  button,
  choose,
  expect,
  mapDrawn,
  openLayer,
  pickFiles,
  pixelsOf,
  review,
  tap,
  test
} from '../support'
import { tableMenu } from '../table/tableActions'
import { readWithGdal, validateGeoPackage } from './gdal'

/** Forty districts of Massachusetts that share their edges, in its state plane. */
const SHAPEFILE = path.join(
  SAMPLES,
  'shapefile/senate-upper-case-dbf/mixedcase.zip'
)
const [SPLIT, MERGED] = [1, 14]
const LABEL_HALO = '#ffffff'

// Longitude and latitude.
const CUT = [
  [-73.55, 42.295],
  [-72.65, 42.295]
]
const IN_KEPT_PIECE = [-73.1, 42.55]
const IN_CUT_OFF_PIECE = [-73.3, 42.15]
const IN_NEIGHBOUR = [-72.8, 42.15]
const CORNERS = [
  [-73.265, 42.746],
  [-73.428, 42.295]
]
const BULGE = [-73.55, 42.55]

const editor = (page: Page) =>
  page.getByRole('region', { name: 'Shape editor' })

const startTool = async (page: Page, name: string) => {
  await tap(page, 'Edit shape')
  await tap(page, 'Tools')
  await page.getByRole('dialog').getByText(name, { exact: true }).tap()
  await expect(page.getByRole('dialog')).toHaveCount(0)
}

const typeVertex = async (page: Page, [lon, lat]: number[]) => {
  await tap(page, 'Type')
  await page.getByRole('textbox').fill(`${lat}, ${lon}`)
  await tap(page, 'Place')
  await expect(page.getByRole('textbox')).toBeHidden()
}

const northing = (lat: number) =>
  (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 180) / Math.PI

/** Learns from the cut's two handles where places are on screen, and gives a way to tap them. */
const fingerFromCut = async (page: Page) => {
  await mapDrawn(page)
  const west = (await button(page, 'Vertex 1').boundingBox())!
  const east = (await button(page, 'Vertex 2').boundingBox())!
  const scale = (east.x - west.x) / (CUT[1][0] - CUT[0][0])
  return async ([lon, lat]: number[], miss = 0) => {
    await mapDrawn(page)
    await page.touchscreen.tap(
      west.x + west.width / 2 + (lon - CUT[0][0]) * scale - miss,
      west.y + west.height / 2 - (northing(lat) - northing(CUT[0][1])) * scale
    )
  }
}

const districts = (file: string, column: string) =>
  new Map(
    readWithGdal(
      file,
      `SELECT SENDISTNUM, SHAPE_AREA, ${column}, ST_Area(${column}) AS area, iif(SENDISTNUM IN (${SPLIT}, ${MERGED}), ST_IsValid(${column}), 0) AS isValid,
        iif(SENDISTNUM = ${MERGED}, ST_Perimeter(${column}) - ST_Perimeter(ST_Buffer(${column}, 0.001)), 0) AS hairlines
        FROM senate`
    ).map(({ properties, geometry }) => [
      properties.SENDISTNUM as number,
      { ...properties, geometry } as Record<string, any>
    ])
  )

test('a projected Shapefile is styled, split, merged, reshaped, measured and exported in its own CRS @long', async ({
  device: { page }
}, testInfo) => {
  test.skip(!existsSync(SHAPEFILE), 'The sample files are absent')

  await test.step('open, style and label it', async () => {
    await pickFiles(page, 'Open File', SHAPEFILE)
    await expect(page.getByText('Added senate')).toBeVisible()
    await openLayer(page, 'senate', 'Style')
    await radio(page, 'Categorized').tap()
    await expect(button(page, 'Field: SEN_PARTY')).toBeVisible()
    await page.getByRole('tab', { name: 'Labels' }).tap()
    await mapDrawn(page)
    const clip = { x: 20, y: 130, width: 290, height: 170 }
    const halos = async () =>
      (await pixelsOf(page, [LABEL_HALO], clip))[0].length
    const unlabelled = await halos()
    await choose(page, 'Label field', 'SENDISTNUM')
    await expect.poll(halos).toBeGreaterThan(unlabelled + 50)
    await review(page, 'parcels-styled')
    await tap(page, 'Close')
    expect(await legendClasses(page)).toMatchObject([
      { label: '(D)' },
      { label: '(R)' }
    ])
  })

  const touch = await test.step('find a district and split it', async () => {
    await tap(page, 'Find')
    await page.getByRole('textbox').fill('Berkshire')
    await tap(page, /Berkshire/)
    await startTool(page, 'Split')
    for (const place of CUT) await typeVertex(page, place)
    const finger = await fingerFromCut(page)
    await tap(page, 'Done')
    await expect(editor(page)).toContainText('Split into 2 features')
    await tap(page, 'Save')
    await expect(button(page, 'Edit shape')).toBeVisible()
    await tap(page, 'Close')
    return finger
  })

  await test.step('merge the cut-off piece into its neighbour', async () => {
    await touch(IN_NEIGHBOUR)
    await startTool(page, 'Merge with others')
    await expect(page.getByText(/^1 selected/)).toBeVisible()
    await touch(IN_CUT_OFF_PIECE)
    await expect(page.getByText('2 selected')).toBeVisible()
    await tap(page, 'Merge')
    await expect(page.getByRole('dialog')).toContainText(`“${MERGED}”`)
    await expect(page.getByRole('dialog')).not.toContainText('visits')
    await tap(page, 'Merge')
    await expect(page.getByText('2 features merged')).toBeVisible()
    await tap(page, 'Close')
    await expect(button(page, 'Edit shape')).toBeVisible()
    await tap(page, 'Close')
  })

  await test.step('reshape the rest from corner to corner, with a finger that misses both', async () => {
    await touch(IN_KEPT_PIECE)
    await startTool(page, 'Reshape')
    await expect(editor(page)).toContainText('Cross the outline twice')
    await touch(CORNERS[0], 8)
    await touch(BULGE)
    await touch(CORNERS[1], 8)
    await expect(editor(page)).toContainText('3 vertices')
    await tap(page, 'Done')
    await tap(page, 'Save')
    await expect(button(page, 'Edit shape')).toBeVisible()
    await tap(page, 'Close')
  })

  const exported = testInfo.outputPath('senate.gpkg')
  await test.step('recalculate the areas, and export', async () => {
    await openLayer(page, 'senate', 'Attribute Table')
    await tableMenu(page, 'Calculate Field')
    await choose(page, 'Field to set', 'SHAPE_AREA')
    await radio(page, 'Expression').tap()
    await tap(page, 'Area (m²)')
    await tap(page, 'Apply')
    await expect(page.getByText('Changed 40 rows')).toBeVisible()
    await tap(page, 'Back')
    await tap(page, 'Export')
    await expect(page.getByText('Format', { exact: true })).toBeVisible()
    const download = page.waitForEvent('download')
    await tap(page, 'Export')
    await (await download).saveAs(exported)
  })

  await test.step('GDAL finds those edits and no others', () => {
    // GDAL wants the parts' names in one case.
    for (const [name, bytes] of Object.entries(
      unzipSync(readFileSync(SHAPEFILE))
    ))
      writeFileSync(
        testInfo.outputPath(path.basename(name).toLowerCase()),
        bytes
      )
    const before = districts(testInfo.outputPath('senate.shp'), 'geometry')
    const after = districts(exported, 'geom')
    validateGeoPackage(exported)
    expect(
      String(execFileSync('gdalsrsinfo', ['-o', 'epsg', exported]))
    ).toContain('EPSG:26986')

    expect([...after.keys()]).toEqual([...before.keys()])
    for (const [number, { geometry, area, SHAPE_AREA }] of after) {
      // The ellipsoid's area differs from the grid's by the projection's scale.
      expect(SHAPE_AREA / area).toBeCloseTo(1, 3)
      if (number !== SPLIT && number !== MERGED)
        expect(geometry).toEqual(before.get(number)!.geometry)
    }

    const [kept, merged] = [after.get(SPLIT)!, after.get(MERGED)!]
    expect([kept.isValid, merged.isValid]).toEqual([1, 1])
    expect(merged.geometry).toMatchObject({
      type: 'Polygon',
      coordinates: { length: 1 }
    })
    expect(Math.abs(merged.hairlines)).toBeLessThan(1)

    // Snapped, the new stretch runs from a corner of the file to one of the merged district.
    const ring: number[][] = kept.geometry.coordinates[0].slice(1)
    const tip = ring.findIndex(([x]) => ring.every(([other]) => x <= other))
    const [south, north] = [
      ring.at(tip - 1)!,
      ring[(tip + 1) % ring.length]
    ].sort((a, b) => a[1] - b[1])
    expect(before.get(SPLIT)!.geometry.coordinates[0]).toContainEqual(north)
    expect(merged.geometry.coordinates[0]).toContainEqual(south)

    const [x, y] = ring[tip]
    const bulge =
      Math.abs(
        (north[0] - x) * (south[1] - y) - (south[0] - x) * (north[1] - y)
      ) / 2
    expect(kept.area + merged.area - bulge).toBeCloseTo(
      before.get(SPLIT)!.area + before.get(MERGED)!.area,
      1
    )
  })
})
