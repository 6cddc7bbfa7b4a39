import fc from 'fast-check'

import { deleteField, renameField } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import {
  EVERY_ROW,
  type Selection,
  type Sort
} from '/app/domain/table/models/TableView'
import { errorText } from '/locales/translate'
import {
  fresh,
  HEIGHT,
  newSurvey,
  point,
  save,
  SPECIES,
  TAG
} from '/tests/survey'

import { conditionText, joinConditions } from './conditions'
import { compileFilter, currentText } from './expression/compile'
import { ExpressionError } from './expression/tokens'
import { readFirstRows } from './rowOrder'
import { selectionSql } from './selection'
import { suggestValues } from './suggestions'

const TREES = [
  ['oak', 9, '9007199254740993'],
  ['Érable', 100, '9007199254740992'],
  [null, 10, 7],
  ['', null, 2],
  ["O'Hara 100%", -0.5, null],
  ['Ash', 10, 3_000_000_000]
] as const

const plant = async (): Promise<FeatureLayer> => {
  const survey = await newSurvey()
  await save(
    survey,
    ...TREES.map(([species, height, tag], index) => ({
      action: 'create' as const,
      values: {
        geometry: point(index, 50),
        props: { [SPECIES]: species, [HEIGHT]: height, [TAG]: tag }
      }
    }))
  )
  return fresh(survey)
}

let layer: FeatureLayer
beforeAll(async () => (layer = await plant()))

const idsOf = async (
  selection: Partial<Selection>,
  sort: Sort | null = null
) => {
  const whereSql = selectionSql(layer, { ...EVERY_ROW, ...selection })
  return (await readFirstRows({ layer, whereSql }, sort)).idsAt(0, 50)
}
const filtered = (text: string) =>
  idsOf({ filter: compileFilter(text, layer.table.fields) })

describe('a filter', () => {
  it.each([
    ["species = 'oak' OR Height > 50 AND Tag < 0", [1]],
    ['Species IS NULL', [3]],
    ["Species = ''", [4]],
    ['Species = ‘oak’', [1]],
    ['"Tag" = 9007199254740993', [1]],
    ['Tag / 2 = 3.5', [3]],
    ['NOT Height BETWEEN -1 AND 9', [2, 3, 6]],
    ["upper(Species) NOT IN ('OAK', 'ASH', '')", [2, 5]],
    ["Species LIKE 'éRA_l%'", [2]],
    ['CASE WHEN Height IS NULL THEN 1 ELSE $id END = 1', [1, 4]],
    ["CAST(Tag AS TEXT) || '!' = '7!'", [3]],
    ['Height - -1 = 10', [1]]
  ])('%s', async (text, ids) => expect(await filtered(text)).toEqual(ids))

  it.each([
    ['Height >', 9, /ends too soon/],
    ["Species = 'oak", 11, /never closed/],
    ['Species = oak', 11, /no field is named oak/],
    ['(Height > 1', 12, /expected \)/],
    ['1 < Height < 5', 12, /< does not belong/],
    ['round()', 1, /does not take 0 values/],
    ['$area > 1', 1, /cannot measure/],
    ['1; DELETE FROM features', 2, /; does not belong/],
    ['1) OR (1', 2, /\) does not belong/],
    ['Tag IN (SELECT 1 FROM gpkg_contents)', 9, /SELECT does not belong/],
    ["load_extension('x')", 1, /no function/],
    ['geom IS NULL', 1, /no field/],
    [`${'('.repeat(999)}1`, 25, /too deeply nested/]
  ])('names the place of the mistake in %.40s', (text, position, reason) => {
    let shown = ''
    try {
      compileFilter(text, layer.table.fields)
    } catch (error) {
      shown = errorText(error)
    }
    expect(shown).toMatch(new RegExp(`^At character ${position}:`))
    expect(shown).toMatch(reason)
  })

  it('is either refused with a place or valid SQL, whatever is typed', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(
          fc.constantFrom(
            ..."Height Species 1 .5 'é%' NULL ( ) , - * / || = < NOT AND OR IS IN LIKE ESCAPE BETWEEN CASE WHEN THEN END abs( $id".split(
              ' '
            )
          ),
          { minLength: 1, maxLength: 6 }
        ),
        async words => {
          try {
            await filtered(words.join(' '))
          } catch (error) {
            expect(error).toBeInstanceOf(ExpressionError)
          }
        }
      ),
      { seed: 8, numRuns: 3000 }
    ))

  it('is built for any field name and any text', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'grapheme', minLength: 1 }),
        fc.constantFrom("o'h", '100%', '0%'),
        async (name, part) => {
          const field = { id: SPECIES, name, type: 'string' as const }
          const filter = compileFilter(conditionText(field, 'contains', part), [
            field
          ])
          expect(await idsOf({ filter })).toEqual([5])
        }
      ),
      { seed: 8, numRuns: 60 }
    ))

  it('keeps its meaning when a condition is added to an OR', async () => {
    const text = joinConditions('Height = 9 OR Height = 10', 'AND', 'Tag = 7')
    expect(await filtered(text)).toEqual([3])
  })

  it('follows a renamed field, and survives a deleted one', async () => {
    const own = await plant()
    const filter = compileFilter(
      "Height > 1 AND 'f2' <> Species",
      own.table.fields
    )!
    await renameField(own, HEIGHT, 'Height "m"')
    await deleteField(own, SPECIES)

    expect(currentText(filter, (await fresh(own)).table.fields)).toBe(
      `"Height ""m""" > 1 AND 'f2' <> Species`
    )
  })
})

describe('the rows', () => {
  it.each([
    ['ÉRAB', [2]],
    ['%', [5]],
    ['100', [2, 5]],
    ['740993', [1]],
    ['*', []]
  ])('are searched for %s', async (search, ids) =>
    expect(await idsOf({ search })).toEqual(ids)
  )

  it('can be those in view', async () =>
    expect(await idsOf({ inBox: [0.5, 49, 2.5, 51] })).toEqual([2, 3]))

  it.each([
    [HEIGHT, false, [5, 1, 3, 6, 2, 4]],
    [HEIGHT, true, [2, 3, 6, 1, 5, 4]],
    [TAG, false, [4, 3, 6, 2, 1, 5]],
    [SPECIES, false, [4, 6, 5, 1, 2, 3]]
  ])(
    'sort by %s (descending: %s), nulls last',
    async (fieldId, descending, ids) =>
      expect(await idsOf({}, { fieldId, descending })).toEqual(ids)
  )

  it('suggest their commonest values', async () =>
    expect(await suggestValues({ layer }, layer.table.fields[1]!, '1')).toEqual(
      [10, 100]
    ))
})
