import { IN_THE_FIELD, startGps } from '../collecting/support'
import { button, expect, PHONE, review, tap, test } from '../support'
import { accessFindings, layoutFindings, scaleText } from './everyScreen/checks'
import { DESK_VISITS } from './everyScreen/deskVisits'
import { FIELD_VISITS } from './everyScreen/fieldVisits'
import type { See } from './everyScreen/visit'

const SMALL_PHONE = { width: 320, height: 640 }

test(
  'every screen passes axe, has targets for a thumb, and holds double-size text on a small phone',
  { tag: '@long' },
  async ({ newDevice }) => {
    test.slow()
    const device = await newDevice(IN_THE_FIELD)
    const { page } = device
    await startGps(device, [2.4337, 48.8307])
    const laidOut = (name: string) =>
      expect.poll(() => layoutFindings(page), name).toEqual([])

    const see: See = async name => {
      await laidOut(name)
      expect.soft(await accessFindings(page), name).toEqual([])
      await review(page, name)
      await scaleText(page, 2)
      await page.setViewportSize(SMALL_PHONE)
      await laidOut(`${name}, with large text`)
      await scaleText(page, 1)
      await page.setViewportSize(PHONE)
    }

    await button(page, 'Try a sample').waitFor()
    await see('projects-empty')
    await tap(page, 'Try a sample')
    for (const visits of [FIELD_VISITS, DESK_VISITS]) {
      for (const [name, visit] of Object.entries(visits)) {
        await test.step(name, () => visit(page, see))
        // The schemes take turns, so that axe measures the contrast of both.
        const isDark = await page.evaluate(
          () => matchMedia('(prefers-color-scheme: dark)').matches
        )
        await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' })
      }
    }
    await tap(page, 'Projects')
    await button(page, 'New Project').waitFor()
    await see('projects')
  }
)
