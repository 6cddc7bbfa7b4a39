import { darkColors, lightColors } from '/app/theme/colors'
import { fonts } from '/app/theme/metrics'

import { readPart } from './files'

const darkQuery = matchMedia('(prefers-color-scheme: dark)')

export const currentScheme = (): 'light' | 'dark' =>
  darkQuery.matches ? 'dark' : 'light'

/** Gives the style sheet the app's colours, now and whenever the system's scheme changes. */
export const followScheme = (onChange: () => void): void => {
  const paint = (): void => {
    for (const [name, color] of Object.entries(
      darkQuery.matches ? darkColors : lightColors
    ))
      document.documentElement.style.setProperty(`--${name}`, color)
  }
  paint()
  darkQuery.addEventListener('change', () => {
    paint()
    onChange()
  })
}

export const loadFonts = async (): Promise<void> => {
  for (const [weight, part] of [
    ['400', fonts.regular],
    ['700', fonts.bold]
  ] as const) {
    const bytes = await (await readPart(part)).arrayBuffer()
    document.fonts.add(new FontFace('Inter', bytes, { weight }))
  }
}
