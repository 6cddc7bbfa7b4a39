import path from 'node:path'
import { pathToFileURL } from 'node:url'

import type { Page } from '@playwright/test'

import { DESKTOP, expect, pixelsOf, review, test } from '../support'
import { startJupyterLab } from './jupyterLab'

const WOOD = '#b7dfb0'
/** The first of the app's colours for categories, and both ends of viridis. */
const ASH = '#e0561b'
const VIRIDIS_ENDS = ['#fde725', '#440154']

/** More pixels than the legend's swatch has. */
const expectDrawn = (page: Page, colors: string[]) =>
  expect
    .poll(async () =>
      Math.min(...(await pixelsOf(page, colors)).map(found => found.length))
    )
    .toBeGreaterThan(1500)

let lab: Awaited<ReturnType<typeof startJupyterLab>>
test.beforeAll(async () => (lab = await startJupyterLab()))
test.afterAll(() => lab.stop())

test(
  'draws the example in JupyterLab, follows its changes, and saves it as HTML',
  { tag: '@services' },
  async ({ newDevice }) => {
    const device = await newDevice({
      viewport: { ...DESKTOP, height: 1300 },
      hasTouch: false
    })
    const { page } = device
    device.origins.push(lab.origin, lab.origin.replace('http', 'ws'))
    await page.goto(lab.exampleUrl)
    const frame = page.frameLocator('iframe[title="GIS Map"]')
    const runCell = async (text: string) => {
      const cell = page.locator('.jp-CodeCell').filter({ hasText: text })
      await cell.locator('.jp-InputPrompt').click()
      await page.keyboard.press('Control+Enter')
      await expect(cell.locator('.jp-InputPrompt')).toHaveText(/\[\d+\]/, {
        timeout: 90_000
      })
      return cell
    }

    await expect(page.getByText('Python 3 (ipykernel) | Idle')).toBeVisible({
      timeout: 90_000
    })
    await runCell('import geopandas')
    await runCell('survey = Map')
    await expect(frame.getByText('beech')).toBeVisible()
    await expectDrawn(page, [WOOD, ASH])
    await review(page, 'notebook')

    await runCell('layer.set_style')
    await expect(frame.getByText('height')).toBeVisible()
    await expectDrawn(page, [WOOD, ...VIRIDIS_ENDS])

    await frame.getByRole('button', { name: 'Zoom out' }).click()
    await expect(async () => {
      const saving = await runCell('survey.save_html')
      await expect(saving).toContainText("'zoom': 13.5", { timeout: 2000 })
    }).toPass()

    await page.close()
    await device.context.setOffline(true)
    const saved = await device.context.newPage()
    await saved.goto(pathToFileURL(path.join(lab.folder, 'survey.html')).href)
    await expect(saved).toHaveTitle('Tree survey')
    await expectDrawn(saved, [WOOD, ...VIRIDIS_ENDS])
  }
)
