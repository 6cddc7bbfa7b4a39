import type { Locator } from '@playwright/test'

import { field } from '../collecting/support'
import { button, DESKTOP, expect, review, test } from '../support'

const MOST_TABS = 40

const hasFocus = (control: Locator) =>
  control.evaluate(element => element === document.activeElement)

/** Presses Tab until the control has the focus, then the key. */
const reach = async (control: Locator, key?: string) => {
  const { keyboard } = control.page()
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus(control)); tabs++)
    await keyboard.press('Tab')
  await expect(control).toBeFocused()
  if (key) await keyboard.press(key)
}

test(
  'the keyboard alone works dialogs, panels and screens',
  { tag: '@long' },
  async ({ newDevice }) => {
    const { page } = await newDevice({ viewport: DESKTOP, hasTouch: false })
    const { keyboard } = page
    const dialog = page.getByRole('dialog')
    const panel = (name: string) => page.getByRole('region', { name })

    await test.step('a dialog keeps the focus, and hands it back', async () => {
      await reach(button(page, 'New Project'), 'Enter')
      await expect(field(page, 'Project name')).toBeFocused()
      for (let tabs = 0; tabs < 6; tabs++) {
        await keyboard.press('Tab')
        await expect(dialog.locator(':focus')).toHaveCount(1)
      }
      await keyboard.press('Escape')
      await expect(button(page, 'New Project')).toBeFocused()
      await expect(button(page, 'New Project')).toHaveCSS(
        'outline-width',
        '2px'
      )
    })

    await test.step('a panel takes the focus, and Escape steps back', async () => {
      await reach(button(page, 'Try a sample'), 'Enter')
      await reach(button(page, 'Layers'), 'Enter')
      await expect(panel('Layers')).toBeFocused()
      await reach(
        panel('Layers').getByRole('button', { name: /^Trees/ }),
        'Enter'
      )
      const lock = page.getByRole('switch', { name: 'Lock against editing' })
      await reach(lock, 'Space')
      await expect(lock).toBeChecked()
      await review(page, 'focus')
      await keyboard.press('Space')
      await expect(lock).not.toBeChecked()
      await keyboard.press('Escape')
      await expect(panel('Layers')).toBeFocused()
      await keyboard.press('Escape')
      await expect(button(page, 'Layers')).toBeFocused()
      await keyboard.press('Escape')
      await expect(button(page, 'Layers')).toBeFocused()
    })

    await test.step('Escape works in a field, and asks before losing its text', async () => {
      await reach(button(page, 'Collect'), 'Enter')
      await reach(field(page, 'Height (m)'))
      await keyboard.type('12')
      await keyboard.press('Escape', { delay: 200 })
      await expect(button(page, 'Keep editing')).toBeVisible()
      await keyboard.press('Escape')
      await expect(dialog).toBeHidden()
      await expect(field(page, 'Height (m)')).toHaveValue('12')
      await keyboard.press('Escape')
      await reach(button(page, /^Discard/), 'Enter')
      await expect(field(page, 'Height (m)')).toBeHidden()
    })

    await test.step('a screen keeps Tab from the map beneath it', async () => {
      await reach(button(page, 'More'), 'Enter')
      await reach(button(page, 'Settings'), 'Enter')
      await expect(field(page, 'Collector’s name')).toBeVisible()
      await expect(page.locator(':focus')).toHaveText('Settings')
      await keyboard.press('Tab')
      await expect(button(page, 'Back')).toBeFocused()
      await keyboard.press('Shift+Tab')
      await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0)
      await reach(field(page, 'Collector’s name'), 'Escape')
      await expect(button(page, 'More')).toBeFocused()
    })
  }
)
