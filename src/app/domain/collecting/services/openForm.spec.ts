import { formSchema } from '/app/domain/collecting/models/Form'
import { HEIGHT, newSurvey } from '/tests/survey'

import { storeFormDraft } from './formDrafts'
import { openForm } from './openForm'

it('does not hand out a number that a draft holds', async () => {
  const layer = await newSurvey({
    form: formSchema.parse({
      items: [{ fieldId: HEIGHT, widget: 'number', defaultKind: 'next' }]
    })
  })
  const kept = await openForm(layer, {})
  await storeFormDraft(layer, kept)
  const next = await openForm(layer, {})

  expect([kept, next].map(({ entries }) => Number(entries[HEIGHT]))).toEqual([
    1, 2
  ])
})
