import { useEffect, useState } from 'react'

import { MAX_PHOTOS } from '/app/domain/collecting/models/Observation'
import { attachPhotos } from '/app/domain/collecting/services/attachPhotos'
import { useTask } from '/app/view/data'
import type { NamedFile } from '/libs/files/types'
import { permissions } from '/libs/permissions'
import { photos } from '/libs/photos'

import type { FormStore } from './useFormState'

export interface Photos {
  names: string[]
  hasRoom: boolean
  hasCamera: boolean
  isBusy: boolean
  error: string | null
  take: () => void
  pick: () => void
  remove: (name: string) => void
}

export const usePhotos = (
  projectId: string,
  { state, edit }: FormStore,
  onDone: () => void
): Photos => {
  const task = useTask()
  const [hasCamera, setHasCamera] = useState(true)
  const room = MAX_PHOTOS - state.photos.length

  // Again after each try, at which the user may have refused the camera.
  useEffect(() => {
    if (task.running) return
    permissions.check('camera').then(
      answer => setHasCamera(answer === 'granted' || answer === 'undecided'),
      () => setHasCamera(false)
    )
  }, [task.running])

  const keep = (name: string): void =>
    void edit(({ photos: names }) => ({
      photos: [...new Set([...names, name])].slice(0, MAX_PHOTOS)
    }))

  const add = (choose: () => Promise<NamedFile[]>): void =>
    void task
      .run(async () => {
        // The system may end the app behind the camera.
        await edit()
        await attachPhotos(projectId, await choose(), keep)
      })
      .then(onDone)

  return {
    names: state.photos,
    hasRoom: room > 0,
    hasCamera,
    isBusy: task.running,
    error: task.error,
    take: () =>
      add(async () => {
        const photo = await photos.take()
        return photo ? [photo] : []
      }),
    pick: () => add(() => photos.pick(room)),
    remove: name =>
      void edit(({ photos: names }) => ({
        photos: names.filter(other => other !== name)
      }))
  }
}
