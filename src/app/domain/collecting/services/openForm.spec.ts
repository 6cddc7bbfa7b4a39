import { formSchema } from '/app/domain/collecting/models/Form'
import { add, HEIGHT, newSurvey, SPECIES } from '/tests/survey'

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

it('counts past a code that was saved before an older draft', async () => {
  const layer = await newSurvey({
    form: formSchema.parse({
      items: [{ fieldId: SPECIES, widget: 'text', defaultKind: 'next' }]
    })
  })
  for (const code of ['T-015', 'T-014'])
    await add(layer, { props: { [SPECIES]: code } })

  expect((await openForm(layer, {})).entries[SPECIES]).toBe('T-016')
})
