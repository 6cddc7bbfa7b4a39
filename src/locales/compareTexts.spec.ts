import { compareTexts } from './compareTexts'

const english = {
  title: 'Delete {{name}}?',
  table: { rows_one: 'One row', rows_other: '{{count, number}} rows' }
}

it('accepts a translation with every plural form of its language', () => {
  const table = {
    rows_one: '{{count, number}} ligne',
    rows_many: '{{count, number}} de lignes',
    rows_other: '{{count, number}} lignes'
  }
  expect(
    compareTexts(english, { title: 'Supprimer {{name}} ?', table }, 'fr')
  ).toEqual([])
})

it('names missing forms, changed placeholders and stray keys', () => {
  const table = { rows_one: 'Une ligne', rows_other: '{{count}} lignes' }
  expect(
    compareTexts(
      english,
      { title: '{{nom}}', old: 'Vieux', table },
      'fr'
    ).sort()
  ).toEqual([
    'old is not in the English',
    'table.rows_many is missing',
    'table.rows_other has the placeholders [{{count}}], not [{{count,number}}]',
    'title has the placeholders [{{nom}}], not [{{name}}]'
  ])
})
