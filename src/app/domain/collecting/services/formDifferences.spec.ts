import { formSchema } from '/app/domain/collecting/models/Form'

import { formDifferences } from './formDifferences'

it('names only what sets one version of a form apart', () => {
  const notes = { fieldId: 'f1', widget: 'text' }
  const state = {
    fieldId: 'f2',
    widget: 'choice',
    label: 'State',
    choices: ['Good']
  }
  const mine = formSchema.parse({
    items: [notes, { ...state, required: true, choices: ['Good', 'Dead'] }]
  })
  const theirs = formSchema.parse({ items: [notes, state], accuracyLimitM: 5 })

  expect(formDifferences(mine, theirs, [])).toEqual([
    '2 questions',
    'State: Required, Dead'
  ])
  expect(formDifferences(theirs, mine, [])).toEqual([
    '2 questions',
    'State',
    'Accuracy limit: 5 m'
  ])
})
