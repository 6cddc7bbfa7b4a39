import { z } from 'zod'

import { open, send } from '/tests/team'

import { createProject, duplicateProject } from '.'
import { projectItems } from './projectItems'

const notes = projectItems(
  'note',
  z.object({ id: z.string(), text: z.string() })
)

it('keeps items in order through a change, a copy and a package', async () => {
  const { id } = await createProject('Park')
  await notes.save(id, ...['c', 'b', 'a'].map(id => ({ id, text: id })))
  await notes.save(id, { id: 'c', text: 'changed' })
  await notes.remove(id, 'b')

  const copies = [
    (await duplicateProject(id)).id,
    await open(await send({ projectId: id }))
  ]
  for (const projectId of [id, ...copies])
    expect(await notes.list(projectId)).toEqual([
      { id: 'c', text: 'changed' },
      { id: 'a', text: 'a' }
    ])
})
