import type { TileLayer } from '/app/domain/sources/models/TileLayer'

import { copiesToDraw } from './savedCopies'

const imagery = (opacity: number) =>
  ({
    opacity,
    source: { type: 'xyz', tiles: { content: 'raster' } }
  }) as TileLayer

it.each([
  [1, true, true, 'both'],
  [0.5, true, true, 'saved'],
  [0.5, false, true, 'live'],
  [0.5, false, false, 'both']
])(
  'at opacity %s, with the view saved (%s) and the server working (%s), draws %s',
  (opacity, isViewSaved, isServerWorking, drawn) => {
    expect(
      copiesToDraw(imagery(opacity), { isViewSaved, isServerWorking })
    ).toBe(drawn)
  }
)
