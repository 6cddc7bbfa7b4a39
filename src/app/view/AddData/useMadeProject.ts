import { use, useEffect } from 'react'

import { listLayers } from '/app/domain/layers/services'
import { deleteProject } from '/app/domain/projects/services'
import { useOpenProject } from '/app/view/Map/stage'
import { goBack, openProjectId } from '/app/view/navigation'
import { DockContext } from '/ui/Sheet/dock'
import { toastError } from '/ui/Toast'

const deleteIfAbandoned = async (projectId: string): Promise<void> => {
  if (openProjectId() === projectId) return
  if ((await listLayers(projectId)).length === 0) await deleteProject(projectId)
}

/** A project made for a file that did not open is not left in the list. Gives the sheet's way out. */
export const useMadeProject = (madeProject: boolean): (() => void) => {
  const { project, layers } = useOpenProject()
  const { onClose } = use(DockContext)

  useEffect(
    () => () => {
      if (madeProject) deleteIfAbandoned(project.id).catch(toastError)
    },
    [madeProject, project.id]
  )
  return () => (madeProject && layers.length === 0 ? goBack() : onClose?.())
}
