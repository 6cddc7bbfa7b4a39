import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

const TOUCH_TARGET = 44
const CONTROLS =
  'input, textarea, a, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]'

export const accessFindings = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    // It would otherwise open a second page for every check.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} in ${nodes.length}: ${nodes[0].html}`)
}

/** Controls that are too small for a thumb, and text that spills out of its control or off the side. */
export const layoutFindings = (page: Page) =>
  page.evaluate(
    ({ controls, least }) => {
      const isShown = (element: Element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert]')
      const all = (selector: string) =>
        [...document.querySelectorAll(selector)].filter(isShown)
      const scrollsSideways = (element: Element | null): boolean =>
        !!element &&
        (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
          scrollsSideways(element.parentElement))

      const small = all(controls).flatMap(control => {
        const { width, height } = control.getBoundingClientRect()
        return Math.min(width, height) < least - 0.5
          ? `${width} × ${height}: ${control.ariaLabel ?? control.textContent}`
          : []
      })
      const spilled = all('[dir=auto]').flatMap(text => {
        const { left, right } = text.getBoundingClientRect()
        const box = text.parentElement
          ?.closest(controls)
          ?.getBoundingClientRect()
        const isOut =
          left < Math.max(0, box?.left ?? 0) - 1 ||
          right > Math.min(innerWidth, box?.right ?? innerWidth) + 1
        return isOut && !scrollsSideways(text)
          ? `Cut off: ${text.textContent}`
          : []
      })
      return [...small, ...spilled]
    },
    { controls: CONTROLS, least: TOUCH_TARGET }
  )

/** As the browser's own font size setting does. */
export const scaleText = (page: Page, scale: number) =>
  page.evaluate(
    size => {
      document.documentElement.style.fontSize = size
    },
    `${scale * 100}%`
  )
