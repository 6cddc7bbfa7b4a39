import { undo } from '/app/domain/changes/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Geometry } from '/geo/types'
import {
  allFeatures,
  fresh,
  HEIGHT,
  newSurvey,
  save,
  SPECIES,
  TAG
} from '/tests/survey'

import { calculateField, fillField, previewFormula } from './calculate'

// One degree square at the equator, whose area on the ellipsoid GeographicLib gives.
const SQUARE: Geometry = {
  type: 'Polygon',
  coordinates: [
    [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
      [0, 0]
    ]
  ]
}
const SQUARE_KM2 = 12308.778

let layer: FeatureLayer

beforeEach(async () => {
  const survey = await newSurvey({ geometryFamily: 'polygon' })
  await save(
    survey,
    {
      action: 'create',
      values: { geometry: SQUARE, props: { [SPECIES]: '12', [HEIGHT]: 7 } }
    },
    { action: 'create', values: { props: { [SPECIES]: 'ash', [HEIGHT]: 1 } } }
  )
  layer = await fresh(survey)
})

const into = (fieldId: string, whereSql?: string) => ({
  layer,
  field: layer.table.fields.find(({ id }) => id === fieldId)!,
  whereSql
})
const column = async (fieldId: string) =>
  (await allFeatures(layer)).map(({ props }) => props[fieldId])

it('measures shapes as its preview said, and one undo takes it back', async () => {
  const formula = 'round($area / 1e6, 3) + 0 * $length * $lat * $x'
  const preview = await previewFormula(into(HEIGHT), formula)
  await calculateField(into(HEIGHT), formula)

  expect(await column(HEIGHT)).toEqual([SQUARE_KM2, null])
  expect(preview.map(({ value }) => value)).toEqual([SQUARE_KM2, null])
  await undo(layer)
  expect(await column(HEIGHT)).toEqual([7, 1])
})

it("converts a measure to the field's type", async () => {
  await calculateField(into(TAG), '$area / 1e6')
  await calculateField(into(SPECIES), '$lon')

  expect(await column(TAG)).toEqual([12309, null])
  expect(await column(SPECIES)).toEqual(['0.5', null])
})

it('changes only the filtered rows', async () => {
  expect(
    await calculateField(into(HEIGHT, `${HEIGHT} > 5`), 'Height / 2')
  ).toBe(1)
  expect(await fillField(into(TAG, `${HEIGHT} < 2`), '9007199254740993')).toBe(
    1
  )

  expect(await column(HEIGHT)).toEqual([3.5, 1])
  expect(await column(TAG)).toEqual([null, '9007199254740993'])
})

it.each(['Species', 'coalesce($area, Species)'])(
  'changes nothing when one result of %s does not fit',
  async formula => {
    await expect(calculateField(into(TAG), formula)).rejects.toMatchObject({
      key: 'storage.wrongType'
    })
    expect(await column(TAG)).toEqual([null, null])
  }
)
