import { waitFor } from '@testing-library/react-native'

import { listLayers } from '/app/domain/layers/services'
import { deleteProject } from '/app/domain/projects/services'
import { files } from '/libs/files'
import { nativePath } from '/libs/files/nativePath'
import { PATIENCE, press, renderApp, see } from '/tests/app'
import { device } from '/tests/device'
import { nativeMap } from '/tests/nativeMap'
import {
  add,
  allFeatures,
  change,
  newSurvey,
  point,
  save,
  SPECIES,
  takePhoto
} from '/tests/survey'
import { handOut, sendChanges } from '/tests/team'

it('previews a package on the map, asks about each conflict, and merges it in spite of a save meanwhile', async () => {
  const office = await newSurvey()
  for (const [index, species] of ['Oak', 'Ash', 'Elm'].entries()) {
    await add(office, {
      geometry: point(index, 50),
      props: { [SPECIES]: species }
    })
  }
  const ana = await handOut(office)
  await change(ana, 1, {
    geometry: point(0.5, 50),
    photos: [await takePhoto(ana.projectId, 'hers')]
  })
  await save(ana, { action: 'delete', id: 2 }, { action: 'delete', id: 3 })
  await change(office, 1, {
    geometry: point(0.25, 50),
    photos: [await takePhoto(office.projectId, 'mine')]
  })
  await change(office, 2, { props: { [SPECIES]: 'Rowan' } })
  await files.move((await sendChanges(ana)).path, 'mail/Survey.gismap')
  device.filesToPick.push([nativePath('mail/Survey.gismap')])
  await deleteProject(ana.projectId)

  await renderApp()
  await press('Open File')
  await press(/^Merge into “Survey”/)
  await see('3 choices left')
  await see('Edited by one, deleted by the other')
  await waitFor(
    () =>
      expect([
        ...new Set(
          nativeMap
            .features('merge')
            .map(({ properties }) => properties?.outcome)
        )
      ]).toEqual(['conflict', 'deleted']),
    PATIENCE
  )

  await press(/0\.500000/, 'radio')
  await press('Keep mine', 'radio')
  await add(office, { props: { [SPECIES]: 'Late' } })
  await press('Merge')
  await see(/^The project changed during the preview/)
  await see('2 choices left')
  await press('Keep mine', 'radio')
  await press('Merge')
  await see('Merged')

  expect(await allFeatures(office)).toMatchObject([
    {
      geometry: point(0.5, 50),
      photos: [await takePhoto(office.projectId, 'mine')]
    },
    { props: { [SPECIES]: 'Rowan' } },
    { props: { [SPECIES]: 'Late' } }
  ])
  await press('Undo')
  await see('Merge undone')
  expect(await listLayers(office.projectId)).toMatchObject([
    { table: { featureCount: 4 } }
  ])
}, 120_000)
