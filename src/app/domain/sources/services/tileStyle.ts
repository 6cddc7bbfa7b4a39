import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec'

import type { TileSet } from '/geo/tiles/TileSet'
import type { MapLayer } from '/libs/map/types'

interface StyleOptions {
  idPrefix: string
  opacity: number
  scheme: 'light' | 'dark'
}

interface Theme {
  words: RegExp
  light: string
  dark: string
  /** Of its polygons; 0 leaves them out. */
  fill: number
}

/** What the usual layer names of a street map mean, in draw order. */
const THEMES: Theme[] = [
  { words: /^(earth|land)$/i, light: '#f2efe9', dark: '#2a2e35', fill: 1 },
  {
    words: /land|natural|park|forest|wood|green/i,
    light: '#cfe3c0',
    dark: '#31443a',
    fill: 0.6
  },
  {
    words: /water|ocean|marine|river|lake|physical_line/i,
    light: '#9cc7e8',
    dark: '#27496b',
    fill: 1
  },
  { words: /building/i, light: '#cfc6ba', dark: '#4a4f59', fill: 0.9 },
  {
    words: /road|street|transport|transit|rail|path|aeroway/i,
    light: '#8d8579',
    dark: '#939aa5',
    fill: 0.2
  },
  { words: /boundar|admin/i, light: '#9470a8', dark: '#b79ac8', fill: 0 },
  {
    words: /mask|poi|housenumber|place|label|physical_point/i,
    light: '#77808c',
    dark: '#9aa3af',
    fill: 0
  }
]
const OTHER_COLORS = [
  '#d1495b',
  '#00798c',
  '#e07b00',
  '#6a4c93',
  '#3a7d44',
  '#1f6fd0'
]
const INK = {
  light: { text: '#30353d', halo: '#ffffff' },
  dark: { text: '#e8ebef', halo: '#1b1e24' }
}

const themeOf = (name: string, index: number): Theme & { rank: number } => {
  const rank = THEMES.findIndex(({ words }) => words.test(name))
  const color = OTHER_COLORS[index % OTHER_COLORS.length] ?? ''
  return {
    words: /./,
    light: color,
    dark: color,
    fill: 0.35,
    ...THEMES[rank],
    rank: rank < 0 ? THEMES.length : rank
  }
}

// `$type` would be simpler, but it cannot be mixed with expressions.
const isShape = (type: string): ExpressionSpecification => [
  'match',
  ['geometry-type'],
  [type, `Multi${type}`],
  true,
  false
]

const layersOf = (
  name: string,
  index: number,
  { idPrefix, opacity, scheme }: StyleOptions
): Record<'fill' | 'line' | 'point' | 'label', MapLayer[]> => {
  const theme = themeOf(name, index)
  const color = theme[scheme]
  const isKnown = theme.rank < THEMES.length
  const base = (part: string): { id: string; 'source-layer': string } => ({
    id: `${idPrefix}-${index}-${part}`,
    'source-layer': name
  })
  const fill: MapLayer = {
    ...base('fill'),
    type: 'fill',
    filter: isShape('Polygon'),
    paint: { 'fill-color': color, 'fill-opacity': theme.fill * opacity }
  }
  const line: MapLayer = {
    ...base('line'),
    type: 'line',
    filter: isKnown ? isShape('LineString') : ['!', isShape('Point')],
    paint: {
      'line-color': color,
      'line-opacity': opacity,
      'line-width': [
        'interpolate',
        ['linear'],
        ['zoom'],
        10,
        isKnown ? 0.5 : 1.5,
        18,
        2.5
      ]
    }
  }
  const point: MapLayer = {
    ...base('point'),
    type: 'circle',
    filter: isShape('Point'),
    paint: {
      'circle-color': color,
      'circle-opacity': opacity,
      'circle-radius': 4
    }
  }
  const label: MapLayer = {
    ...base('label'),
    type: 'symbol',
    filter: isShape('Point'),
    layout: {
      'text-field': [
        'to-string',
        ['coalesce', ['get', 'name'], ['get', '_name'], '']
      ],
      'text-font': ['Inter-Regular'],
      'text-size': 12,
      'text-padding': 14,
      'text-anchor': isKnown ? 'center' : 'top',
      'text-offset': [0, isKnown ? 0 : 0.5]
    },
    paint: {
      'text-color': INK[scheme].text,
      'text-halo-color': INK[scheme].halo,
      'text-halo-width': 1.2,
      'text-opacity': opacity
    }
  }
  // A street map has thousands of points of interest, which read better as names alone.
  return {
    fill: theme.fill > 0 ? [fill] : [],
    line: [line],
    point: isKnown ? [] : [point],
    label: [label]
  }
}

/** Vector tiles bring no style, so each of their layers is drawn by what its name suggests. */
export const tileMapLayers = (
  tiles: TileSet,
  options: StyleOptions
): MapLayer[] => {
  if (tiles.content === 'raster') {
    return [
      {
        id: options.idPrefix,
        type: 'raster',
        paint: { 'raster-opacity': options.opacity, 'raster-fade-duration': 0 }
      }
    ]
  }
  const drawn = tiles.vectorLayers
    .map((name, index) => ({
      rank: themeOf(name, index).rank,
      ...layersOf(name, index, options)
    }))
    .sort((a, b) => a.rank - b.rank)
  return (['fill', 'line', 'point', 'label'] as const).flatMap(part =>
    drawn.flatMap(layers => layers[part])
  )
}
