import { expect, type Page } from '@playwright/test'

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true })

/** Taps the topmost button of that name, which is a dialog's when one is open. */
export const tap = (page: Page, name: string | RegExp) =>
  button(page, name).last().tap()

/** Waits for the dialog, since the button that opened it may have the same name. */
export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).tap()

export const createProject = async (page: Page, name = 'Survey') => {
  await tap(page, 'New Project')
  await page.getByRole('textbox', { name: 'Project name' }).fill(name)
  await tap(page, 'Create')
  await expect(button(page, 'Layers')).toBeVisible()
}

export const openProject = async (page: Page, name = 'Survey') => {
  await page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) })
    .tap()
  await expect(button(page, 'Layers')).toBeVisible()
}

/** Opens an entry of the map's menu. */
export const openMenu = async (page: Page, entry: string) => {
  await tap(page, 'More')
  await page
    .getByRole('region', { name: 'More' })
    .getByText(entry, { exact: true })
    .tap()
}

/** Opens a layer's own panel, and one of its entries if given. */
export const openLayer = async (page: Page, name: string, entry?: string) => {
  await tap(page, 'Layers')
  await page
    .getByRole('region', { name: 'Layers' })
    .getByText(name, { exact: true })
    .tap()
  if (entry)
    await page
      .getByRole('region', { name })
      .getByText(entry, { exact: true })
      .tap()
}

type Files = Parameters<Page['setInputFiles']>[1]

/** Answers the file picker that tapping a button opens. */
export const pickFiles = async (
  page: Page,
  buttonName: string | RegExp,
  files: Files
) => {
  const chooser = page.waitForEvent('filechooser')
  await tap(page, buttonName)
  await (await chooser).setFiles(files)
}

export const geojsonFile = (name: string, features: object[]) => ({
  name: `${name}.geojson`,
  mimeType: 'application/geo+json',
  buffer: Buffer.from(
    JSON.stringify({
      type: 'FeatureCollection',
      features: features.map(feature => ({
        type: 'Feature',
        properties: {},
        ...feature
      }))
    })
  )
})

/** Drags one finger through real touch events. */
export const touchDrag = async (
  page: Page,
  [x0, y0]: number[],
  [x1, y1]: number[],
  steps = 8
) => {
  const session = await page.context().newCDPSession(page)
  const frame = () => page.evaluate(() => new Promise(requestAnimationFrame))
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x0, y: y0 }]
  })
  for (let step = 1; step <= steps; step++) {
    await frame()
    const touchPoints = [
      { x: x0 + ((x1 - x0) * step) / steps, y: y0 + ((y1 - y0) * step) / steps }
    ]
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints
    })
  }
  await frame()
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: []
  })
  await session.detach()
}

/** Waits until the map has drawn all that it has been given. */
export const mapDrawn = (page: Page) =>
  expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false')

/** Adds files through Add Data, and waits for the map to be left with them. */
export const addData = async (page: Page, files: Files) => {
  await tap(page, 'Add Data')
  await pickFiles(page, 'Choose files', files)
  await expect(page.getByRole('region', { name: 'Add Data' })).toBeHidden({
    timeout: 120_000
  })
}

/** Picks an option of a `Select`. */
export const choose = async (page: Page, label: string, option: string) => {
  await tap(page, new RegExp(`^${label}: `))
  await page.getByRole('radio').getByText(option, { exact: true }).last().tap()
}
