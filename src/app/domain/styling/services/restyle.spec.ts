import { undo } from '/app/domain/changes/services'
import { styleSchema } from '/app/domain/styling/models/Style'
import { withRenderer } from '/app/domain/styling/services/classify'
import { readValueCounts } from '/app/domain/styling/services/fieldValues'
import { coverEdits } from '/app/domain/styling/services/followEdits'
import { adoptStyle, fitToData } from '/app/domain/styling/services/restyle'
import { suggestField } from '/app/domain/styling/services/suggestField'
import {
  add,
  fresh,
  HEIGHT,
  newSurvey,
  point,
  save,
  SPECIES,
  TAG
} from '/tests/survey'

import { readLeftovers } from './leftovers'

const surveyOf = async (rows: object[]) => {
  const layer = await newSurvey()
  await save(
    layer,
    ...rows.map(
      props =>
        ({ action: 'create', values: { geometry: point(1, 2), props } }) as any
    )
  )
  return fresh(layer)
}
const styled = (renderer, field: string, more = {}) => ({
  ...withRenderer(styleSchema.parse(more), renderer),
  field
})

it('classifies a large layer from every row, in the engine', async () => {
  const rows = Array.from({ length: 6000 }, (_, index) => ({
    [HEIGHT]: index < 5999 ? index % 50 : 1000,
    [SPECIES]: index < 5999 ? 'Oak' : 'Yew'
  }))
  const layer = await surveyOf([...rows, {}])

  expect(
    (
      await fitToData(
        layer,
        styled('graduated', HEIGHT, { method: 'equal', classes: 4 })
      )
    ).breaks
  ).toEqual([0, 250, 500, 750, 1000])
  expect(await readValueCounts(layer, layer.table.fields[0])).toEqual({
    values: [
      { value: 'Oak', count: 5999 },
      { value: 'Yew', count: 1 }
    ],
    complete: true,
    filled: 6000
  })
})

it('gives a value first collected later a colour of its own, and keeps the others', async () => {
  const layer = await surveyOf([{ [SPECIES]: 'Oak' }, { [SPECIES]: 'Ash' }])
  const style = await fitToData(layer, styled('categorized', SPECIES))
  await add(layer, { props: { [SPECIES]: 'Elm' } })
  expect(await readLeftovers(layer, SPECIES, ['Oak', 'Ash'])).toEqual({
    other: true,
    missing: false
  })

  const { categories } = (
    await coverEdits({ ...(await fresh(layer)), style }, layer.table.revision)
  )(style)
  expect(categories.slice(0, 2)).toEqual(style.categories)
  expect(categories.map(({ value }) => value)).toEqual(['Ash', 'Oak', 'Elm'])
  expect(new Set(categories.map(({ color }) => color)).size).toBe(3)
})

it('follows edits with the legend’s "Other" and "No value"', async () => {
  const layer = await surveyOf([{ [SPECIES]: 'Oak' }])
  const read = async () => readLeftovers(await fresh(layer), SPECIES, ['Oak'])
  expect(await read()).toEqual({ other: false, missing: false })

  await add(layer, { props: { [SPECIES]: 'Elm' } })
  await add(layer, { props: {} })
  expect(await read()).toEqual({ other: true, missing: true })
  await undo(layer)
  expect(await read()).toEqual({ other: true, missing: false })
})

it('widens the end classes for a new extreme', async () => {
  const layer = await surveyOf(
    [0, 10, 20].map(height => ({ [HEIGHT]: height }))
  )
  const style = await fitToData(
    layer,
    styled('graduated', HEIGHT, { method: 'equal', classes: 2 })
  )
  await add(layer, { props: { [HEIGHT]: 35 } })
  expect(
    (
      await coverEdits({ ...(await fresh(layer)), style }, layer.table.revision)
    )(style).breaks
  ).toEqual([0, 10, 35])
})

it('keeps every digit of a large integer category', async () => {
  const layer = await surveyOf([{ [TAG]: '9007199254740993' }, { [TAG]: 7 }])
  expect(
    (await fitToData(layer, styled('categorized', TAG))).categories.map(
      ({ value }) => value
    )
  ).toEqual([7, '9007199254740993'])
})

it('suggests repeating text for categories and a varying number for classes', async () => {
  const layer = await surveyOf(
    Array.from({ length: 30 }, (_, index) => ({
      [SPECIES]: 'abc'[index % 3],
      [HEIGHT]: index,
      [TAG]: 1
    }))
  )
  expect([
    await suggestField(layer, 'categorized'),
    await suggestField(layer, 'graduated')
  ]).toEqual([SPECIES, HEIGHT])
})

it('matches fields by name when a style is copied', async () => {
  const from = {
    ...(await newSurvey()),
    style: styled('graduated', HEIGHT, {
      labelField: SPECIES,
      breaks: [0, 5, 9]
    })
  }
  const to = await newSurvey({
    fields: [{ id: 'f7', name: 'HEIGHT', type: 'number' }]
  })
  expect(adoptStyle(from, to)).toMatchObject({
    renderer: 'graduated',
    field: 'f7',
    labelField: null
  })
})

it('copies to polygons only what polygons can show', async () => {
  const from = {
    ...(await newSurvey()),
    style: styled('heatmap', HEIGHT, { varies: 'size' })
  }
  const to = await newSurvey({ geometryFamily: 'polygon' })
  expect(adoptStyle(from, to)).toMatchObject({
    renderer: 'single',
    varies: 'color'
  })
})
