export const space = { xs: 4, s: 8, m: 16, l: 24 }
export const radius = { field: 6, list: 8, sheet: 16, pill: 100 }
export const fonts = { regular: 'Inter-Regular', bold: 'Inter-Bold' }

export const TOUCH_TARGET = 44
/** From this window width on, sheets are side panels. */
export const WIDE_WINDOW = 840
export const READING_WIDTH = 680
/** From this scale of the system's text on, layouts make room for it. */
export const LARGE_TEXT = 1.5
/** Titles and captions grow no more than this, which leaves the room to the content. */
export const MOST_CHROME_SCALE = 1.3
/** For whatever floats over the map. The pale rim sets it off from a dark one. */
export const FLOATING_SHADOW =
  '0px 0px 0px 1px rgba(255, 255, 255, 0.12), 0px 1px 6px rgba(13, 16, 22, 0.3)'
