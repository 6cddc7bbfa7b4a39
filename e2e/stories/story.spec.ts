import { readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'

import { addUrl, fill, test } from '../offline/support'
import {
  addData,
  button,
  createProject,
  expect,
  mapDrawn,
  openMenu,
  review,
  tap,
  touchDrag
} from '../support'
import {
  addSlide,
  expectTown,
  mapPixels,
  openExported,
  openHtmlExport,
  townFile,
  TOWNS
} from './support'

const MARKUP = '</script><img src=x onerror=alert(1)>'
const WATER = '#c9dcea'

test('a story flies to its three views in order, in the app and in an exported file with no network @long', async ({
  device,
  server
}, testInfo) => {
  const { page } = device
  await createProject(page, `<b>Tour</b>`)
  await addUrl(page, `${server.url}/xyz/{z}/{x}/{y}.png?key=in-address`, {
    'Layer name': 'Imagery',
    'Header name': 'X-Key',
    'Header value': 'sesame'
  })
  await tap(page, 'Layers')
  await tap(page, 'Hide Imagery')
  await tap(page, 'Close')
  await openMenu(page, 'Story')
  await review(page, 'story-empty')
  await tap(page, 'Close')
  for (const town of TOWNS) {
    await addData(page, townFile(town, MARKUP))
    await expectTown(page, town.name)
    await addSlide(
      page,
      `To ${town.name}`,
      `A **capital** by the *water*.\n\n- ${MARKUP}\n- [More](https://example.org)`
    )
  }

  await test.step('record a tour', async () => {
    await openMenu(page, 'Tour')
    await review(page, 'tours-empty')
    await tap(page, 'Record')
    await touchDrag(page, [200, 300], [120, 220])
    await mapDrawn(page)
    await review(page, 'recording')
    await tap(page, 'Stop')
    await tap(page, 'More for Tour 1')
    await tap(page, 'Set duration')
    await fill(page, 'Duration in seconds', '3')
    await tap(page, 'Save')
    await review(page, 'tours')
    await tap(page, /^Tour 1.?3 s/)
    await expect(
      page.getByRole('progressbar', { name: 'Tour 1' })
    ).toBeVisible()
    await expect(button(page, 'Record')).toBeVisible()
    await tap(page, 'Close')
  })

  await test.step('play in the app', async () => {
    await page.emulateMedia({ reducedMotion: 'no-preference' })
    await openMenu(page, 'Story')
    await review(page, 'story')
    await tap(page, /To Suva.?3 layers/)
    await review(page, 'slide')
    await tap(page, 'Back')
    await page.emulateMedia({ reducedMotion: 'no-preference' })
    await tap(page, 'Play')
    await page.touchscreen.tap(...(await expectTown(page, 'Lisbon')))
    await expect(
      page.getByRole('region', { name: 'Lisbon', exact: true })
    ).toContainText(MARKUP)
    await expect(button(page, 'Edit')).toBeHidden()
    await review(page, 'inspecting')
    await tap(page, 'Back to the story')
    await tap(page, 'Next')
    await expectTown(page, 'Cairo')
    await expect(page.getByRole('region', { name: 'To Cairo' })).toContainText(
      'Slide 2 of 3'
    )
    await review(page, 'player')
    await tap(page, 'Next')
    await expectTown(page, 'Suva')
    await tap(page, 'Previous')
    await tap(page, 'Close')
    await expectTown(page, 'Suva')
  })

  await openHtmlExport(page)
  await expect(
    page.getByRole('status').filter({ hasText: 'need the network' })
  ).toContainText('Imagery')
  await review(page, 'export')
  const { viewer, file, requests } = await openExported(device, testInfo)

  await test.step('play from the file', async () => {
    await expect(viewer).toHaveTitle('<b>Tour</b>')
    await expectTown(viewer, 'Suva')
    await review(viewer, 'page')
    await tap(viewer, 'Play story')
    await viewer.touchscreen.tap(...(await expectTown(viewer, 'Lisbon')))
    await expect(viewer.getByRole('definition').nth(1)).toHaveText(MARKUP)
    await review(viewer, 'page-feature')
    await tap(viewer, 'Close')
    await expect(viewer.locator('strong')).toHaveText('capital')
    await expect(viewer.getByText(MARKUP)).toBeVisible()
    await expect(viewer.locator('img, b')).toHaveCount(0)
    await review(viewer, 'page-slide')
    for (const name of ['Cairo', 'Suva']) {
      await tap(viewer, 'Next')
      await expectTown(viewer, name)
    }
    await tap(viewer, 'Finish')
    await tap(viewer, /Tour 1/)
    await expect(viewer.getByRole('progressbar')).toBeVisible()
    await expect(button(viewer, 'Play story')).toBeVisible()

    await viewer.mouse.move(200, 300)
    await expect
      .poll(
        async () => {
          await viewer.mouse.wheel(0, 3000)
          return (await mapPixels(viewer, [WATER]))[0].length
        },
        { intervals: [100] }
      )
      .toBeGreaterThan(10_000)
    expect(requests).toEqual([])
  })

  const html = readFileSync(file, 'latin1')
  const parts = [...html.matchAll(/data-part="[^"$]+">([^<]*)</g)].map(
    ([, text]) => gunzipSync(Buffer.from(text, 'base64')).toString('latin1')
  )
  expect(parts.join()).toContain('To Lisbon')
  expect(
    [html, ...parts].join().match(/sesame|X-Key|in-address|127\.0\.0\.1/gi)
  ).toBeNull()
})
