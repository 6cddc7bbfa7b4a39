/** The side of the box that the paths are drawn in, and of their images on the map, in points. */
export const MARKER_IMAGE_SIZE = 24

/** Filled SVG paths. The map has each as the signed-distance image `marker-<name>`. */
export const MARKER_PATHS = {
  circle: 'M12 1a11 11 0 1 0 0 22a11 11 0 1 0 0-22z',
  square: 'M2.5 2.5h19v19h-19z',
  triangle: 'M12 .5L24 21.5H0z',
  diamond: 'M12 0l12 12l-12 12L0 12z',
  star: 'M12 .3l3.5 7.5l8.3 1.1l-6.1 5.7l1.6 8.2L12 18.8l-7.3 4l1.6-8.2L.2 8.9l8.3-1.1z',
  cross: 'M8.5 1h7v7.5H23v7h-7.5V23h-7v-7.5H1v-7h7.5z',
  pin: 'M12 0a8.7 8.7 0 0 0-8.7 8.7C3.3 15 12 24 12 24s8.7-9 8.7-15.3A8.7 8.7 0 0 0 12 0zm0 5.5a3.2 3.2 0 1 1 0 6.4a3.2 3.2 0 1 1 0-6.4z',
  flag: 'M3 1h19.5l-4.5 7l4.5 7H6.5v8.5H3z',
  tree: 'M12 0l7.5 10h-3l6 9H14v5h-4v-5H1.5l6-9h-3z',
  house: 'M12 .5L24 12h-3.5v10.5h-6v-7h-5v7h-6V12H0z',
  drop: 'M12 0s8.7 9 8.7 15.3a8.7 8.7 0 0 1-17.4 0C3.3 9 12 0 12 0z',
  bolt: 'M15 0L3 14h7.5L9 24l12-14h-7.5z'
} as const
