import { readFileSync } from 'node:fs'

import type { Page } from '@playwright/test'
import { PNG } from 'pngjs'

import {
  button,
  createProject,
  expect,
  geojsonFile,
  openLayer,
  pickFiles,
  tap,
  touchDrag
} from '../support'

type Place = number[]

/** The editor holds a dragged vertex this far above the finger. */
const LIFT = 56
const SOUTH = 'South'
const [LON_STEP, LAT_STEP] = [1.556e-5, 1e-5]

/** Tests work on a site of 100 by 100 steps of about a metre, which fills the phone's width. */
export const at = ([x, y, ...rest]: Place) => [
  10 + x * LON_STEP,
  50 + y * LAT_STEP,
  ...rest
]

/** Matches a position within half a step, which is under two points on screen. */
export const near = ([x, y, ...rest]: Place) => {
  const [lon, lat] = at([x, y])
  return [expect.closeTo(lon, 5), expect.closeTo(lat, 5), ...rest]
}

export const square = (x: number, y: number, side: number) =>
  [
    [x, y],
    [x + side, y],
    [x + side, y + side],
    [x, y + side],
    [x, y]
  ].map(at)

export const named = (name: string, type: string, coordinates: unknown) => ({
  properties: { name },
  geometry: { type, coordinates }
})

/** Works the editor with one finger, in the site's coordinates. */
export class Site {
  /** The text of the last export. */
  exported = ''
  private scale = 0
  private origin = [0, 0]

  constructor(public page: Page) {}

  get editor() {
    return this.page.getByRole('region', { name: 'Shape editor' })
  }

  /**
   * Makes a project of one layer, and learns where the site is on screen. One more feature, far to
   * the south, lifts the site clear of the sheets, so that the map has no reason to move.
   */
  async load(layer: string, features: ReturnType<typeof named>[]) {
    const south =
      features[0].geometry.type === 'LineString'
        ? named(
            SOUTH,
            'LineString',
            [
              [0, -90, 0],
              [100, -90, 0]
            ].map(at)
          )
        : named(SOUTH, 'Polygon', [
            [
              [0, -90],
              [100, -90],
              [100, -89],
              [0, -90]
            ].map(at)
          ])
    await createProject(this.page)
    await tap(this.page, 'Add Data')
    await pickFiles(
      this.page,
      'Choose files',
      geojsonFile(layer, [...features, south])
    )
    await expect(this.page.getByText(`Added ${layer}`)).toBeVisible()
    await this.drawn()
    await this.survey(layer)
  }

  async drawn() {
    await expect(this.page.getByTestId('map')).toHaveAttribute(
      'aria-busy',
      'false'
    )
  }

  /** Types two vertices of a shape, notes where their handles are, and discards it. */
  private async survey(layer: string) {
    await this.draw(layer)
    await this.type([30, 60])
    await this.type([70, 60])
    const [[left], [right]] = [
      await this.handle('Vertex 1'),
      await this.handle('Vertex 2')
    ]
    this.scale = (right - left) / 40
    await this.anchor('Vertex 1', [30, 60])
    await tap(this.page, 'Close')
    await tap(this.page, 'Discard')
    await expect(this.editor).toBeHidden()
  }

  /** After the map may have moved: this handle is at that place. */
  async anchor(name: string, [x, y]: Place) {
    await this.drawn()
    const [left, top] = await this.handle(name)
    this.origin = [left - x * this.scale, top + y * this.scale]
  }

  pixel([x, y]: Place) {
    return [this.origin[0] + x * this.scale, this.origin[1] - y * this.scale]
  }

  place([left, top]: number[]) {
    return [
      (left - this.origin[0]) / this.scale,
      (this.origin[1] - top) / this.scale
    ]
  }

  async handle(name: string) {
    const { x, y, width, height } = (await button(
      this.page,
      name
    ).boundingBox())!
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44)
    return [x + width / 2, y + height / 2]
  }

  async draw(layer: string) {
    await tap(this.page, 'Draw')
    await this.page
      .getByRole('region', { name: 'Draw' })
      .getByText(layer, { exact: true })
      .tap()
    await expect(this.editor).toBeVisible()
  }

  async type(place: Place) {
    const [lon, lat] = at(place)
    await tap(this.page, 'Type')
    await this.page
      .getByRole('textbox')
      .fill(`${lat.toFixed(8)}, ${lon.toFixed(8)}`)
    await tap(this.page, 'Place')
    await expect(this.page.getByRole('textbox')).toBeHidden()
  }

  async tap(...places: Place[]) {
    for (const place of places) {
      const [x, y] = this.pixel(place)
      await this.page.touchscreen.tap(x, y)
    }
  }

  /** A tap finds only what is drawn, so this waits until the place has a colour other than grey. */
  async tapFeature(place: Place) {
    const [x, y] = this.pixel(place).map(Math.floor)
    await expect
      .poll(async () => {
        const rgb = PNG.sync
          .read(
            await this.page.screenshot({ clip: { x, y, width: 1, height: 1 } })
          )
          .data.subarray(0, 3)
        return Math.max(...rgb) - Math.min(...rgb)
      })
      .toBeGreaterThan(30)
    await this.drawn()
    await this.tap(place)
  }

  /** Taps a feature and opens its shape, whose first vertex is at `first`. */
  async edit(inside: Place, first: Place) {
    await this.tapFeature(inside)
    await tap(this.page, 'Edit shape')
    await this.anchor('Vertex 1', first)
  }

  /** Drags a handle so that its vertex lands on a place. */
  async drag(name: string, to: Place) {
    const [x, y] = this.pixel(to)
    await touchDrag(
      this.page,
      await this.handle(name),
      [x, y + (name === 'Whole shape' ? 0 : LIFT)],
      4
    )
  }

  async tool(name: string, ...places: Place[]) {
    await tap(this.page, 'Tools')
    await this.page.getByRole('dialog').getByText(name, { exact: true }).tap()
    await expect(this.page.getByRole('dialog')).toHaveCount(0)
    if (places.length === 0) return
    await this.tap(...places)
    await tap(this.page, 'Done')
    await expect(button(this.page, 'Save')).toBeVisible()
  }

  /** Saves a changed shape, and closes the Feature Sheet that comes back. */
  async save() {
    await tap(this.page, 'Save')
    await expect(button(this.page, 'Edit shape')).toBeVisible()
    await tap(this.page, 'Close')
  }

  /** Saves a new shape through its form. */
  async saveAs(name: string) {
    await tap(this.page, 'Save')
    await this.page.getByRole('textbox', { name: 'name' }).fill(name)
    await tap(this.page, 'Save')
    await expect(this.page.getByRole('textbox', { name: 'name' })).toBeHidden()
  }

  /** Exports the layer, which gives its stored coordinates digit for digit. */
  async stored(
    layer: string
  ): Promise<{ id?: string; name: string; coordinates: any }[]> {
    await openLayer(this.page, layer, 'Export')
    await this.page.getByRole('radio', { name: /^GeoJSON/ }).tap()
    const download = this.page.waitForEvent('download')
    await tap(this.page, 'Export')
    this.exported = readFileSync(await (await download).path(), 'utf8')
    const { features } = JSON.parse(this.exported)
    await tap(this.page, 'Back')
    await tap(this.page, 'Close')
    return features
      .filter(({ properties }: any) => properties.name !== SOUTH)
      .map(({ id, properties, geometry }: any) => ({
        id,
        ...properties,
        ...geometry
      }))
  }
}
