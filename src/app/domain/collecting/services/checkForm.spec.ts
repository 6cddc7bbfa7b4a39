import { formSchema } from '/app/domain/collecting/models/Form'
import type { FieldDefinition } from '/geo/fields'

import { checkForm } from './checkForm'
import { questionProblems } from './checkQuestion'
import { toggleChoice } from './choices'
import { defaultEntries, nextNumber } from './defaults'
import { formFields, formOf, itemId } from './layerForm'
import { visibleItems } from './visibility'

const fields: FieldDefinition[] = [
  { id: 'tag', name: 'Tag', type: 'string' },
  { id: 'height', name: 'Height', type: 'number' },
  { id: 'damage', name: 'Damage', type: 'string' },
  { id: 'depth', name: 'Depth', type: 'integer' },
  { id: 'due', name: 'Due', type: 'date' }
]
const form = formSchema.parse({
  items: [
    {
      fieldId: 'tag',
      widget: 'text',
      required: true,
      pattern: 'T-\\d+|none',
      defaultKind: 'next'
    },
    {
      fieldId: 'height',
      widget: 'number',
      min: 0,
      max: 130,
      defaultKind: 'last'
    },
    { fieldId: 'damage', widget: 'multiChoice', choices: ['Rot', 'Lean'] },
    {
      kind: 'section',
      id: 'rot',
      label: 'Rot',
      showIf: { fieldId: 'damage', operator: 'is', value: 'Rot' }
    },
    { fieldId: 'depth', widget: 'integer', required: true },
    { kind: 'section', id: 'work', label: 'Work' },
    {
      fieldId: 'due',
      widget: 'day',
      defaultKind: 'now',
      showIf: { fieldId: 'depth', operator: 'above', value: 9 }
    }
  ]
})
const trees = { fields, form }
const errorKeys = (...args: [any, any?]) =>
  Object.fromEntries(
    Object.entries(checkForm(trees, ...args).errors).map(([id, { key }]) => [
      id,
      key.split('.').at(-1)
    ])
  )

it('makes a form from the fields alone, and follows fields that come and go', () => {
  expect(
    formFields({ fields, form: null }).map(one => one.question.widget)
  ).toEqual(['text', 'number', 'text', 'integer', 'day'])
  const changed = [
    { id: 'new', name: 'New', type: 'boolean' } as const,
    ...fields.filter(({ id }) => id !== 'depth')
  ]
  const { items } = formOf({ fields: changed, form })
  expect(items.map(itemId)).toEqual([
    'tag',
    'height',
    'damage',
    'rot',
    'work',
    'due',
    'new'
  ])
  expect(items[5]!.showIf).toBeNull()
})

it('applies required, range and a pattern over the whole text', () => {
  expect(errorKeys({})).toEqual({ tag: 'required' })
  expect(errorKeys({ tag: 'T-1 x', height: '130,5' })).toEqual({
    tag: 'pattern',
    height: 'between'
  })
  expect(checkForm(trees, { tag: 'T-1', height: '130' })).toEqual({
    props: { tag: 'T-1', height: 130 },
    errors: {}
  })
})

it('hides a section with its questions, and whatever depends on them', () => {
  const shown = (entries: any) =>
    visibleItems(trees, entries).map(itemId).slice(3)
  expect(shown({ damage: 'Lean', depth: '10' })).toEqual(['work'])
  expect(shown({ damage: 'Rot; Lean', depth: '9' })).toEqual([
    'rot',
    'depth',
    'work'
  ])
  expect(shown({ damage: 'Rot', depth: '10' })).toEqual([
    'rot',
    'depth',
    'work',
    'due'
  ])
})

it('neither requires nor saves a hidden answer', () => {
  expect(errorKeys({ tag: 'T-1', damage: 'Rot' })).toEqual({
    depth: 'required'
  })
  expect(checkForm(trees, { tag: 'T-1', depth: 'x' })).toEqual({
    props: { tag: 'T-1' },
    errors: {}
  })
})

describe('editing a saved feature', () => {
  it('leaves alone what nobody touched, even where it breaks a rule or is hidden', () => {
    const stored = { tag: ' odd ', height: 500, depth: 3 }
    expect(checkForm(trees, { damage: 'Lean' }, stored)).toEqual({
      props: { damage: 'Lean' },
      errors: {}
    })
  })

  it('writes null for a cleared choice, and for the answers that this hides', () => {
    const stored = { tag: 'T-1', damage: 'Rot', depth: 3 }
    const damage = toggleChoice('Rot', 'Rot', ['Rot', 'Lean'])
    expect(checkForm(trees, { damage }, stored).props).toEqual({
      damage: null,
      depth: null
    })
  })
})

it('fills in defaults, with the day of the device', () => {
  const context = {
    now: new Date(2026, 2, 1, 23, 59),
    collectorName: '',
    last: { height: 12, damage: 'Rot' },
    highest: { tag: 'T-009' }
  }
  expect(defaultEntries(trees, context)).toEqual({
    tag: 'T-010',
    height: 12,
    damage: null,
    depth: null,
    due: '2026-03-01'
  })
})

it.each([
  [null, '1'],
  [41, 42],
  ['A7-99b', 'A7-100b'],
  ['9007199254740993', '9007199254740994']
])('counts on from %j to %j', (highest, next) =>
  expect(nextNumber(highest)).toBe(next)
)

it('refuses a design that nobody could answer', () => {
  const [tag, height, damage] = formFields(trees)
  const problemsOf = ({ field, question }: any, changes: object) =>
    Object.entries(
      questionProblems({ field, question: { ...question, ...changes } })
    )
      .filter(([, problem]) => problem)
      .map(([key]) => key)

  expect(problemsOf(tag, {})).toEqual([])
  expect(problemsOf(tag, { defaultValue: 'T-001' })).toEqual([])
  expect(problemsOf(tag, { defaultValue: '1' })).toEqual(['defaultValue'])
  expect(problemsOf(tag, { pattern: 'a)(b' })).toEqual(['pattern'])
  expect(
    problemsOf(tag, {
      pattern: '(\\w+ ?)*',
      defaultKind: 'value',
      defaultValue: `${'a'.repeat(200)}!`
    })
  ).toEqual(['defaultValue'])
  expect(problemsOf(height, { min: 200 })).toEqual(['max'])
  expect(
    problemsOf(height, { defaultKind: 'value', defaultValue: '-1' })
  ).toEqual(['defaultValue'])
  expect(problemsOf(height, { widget: 'choice', choices: ['tall'] })).toEqual([
    'choices'
  ])
  expect(problemsOf(damage, { choices: ['a;b'] })).toEqual(['choices'])
})
