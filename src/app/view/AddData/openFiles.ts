import { MAX_NAME_LENGTH } from '/app/domain/projects/models/Project'
import { createProject } from '/app/domain/projects/services'
import { readSettings } from '/app/domain/settings/services/settings'
import { showOnMap } from '/app/view/navigation'
import type { NamedFile } from '/libs/files/types'

import { openProjectFiles } from './fileHandlers'

const projectNameOf = ({ name }: NamedFile): string =>
  (name.replace(/\.[^.]+$/, '').trim() || name).slice(0, MAX_NAME_LENGTH)

/** Shows files from outside on a project's map. Without `projectId`, the project is a new one. */
export const openFiles = async (
  offered: NamedFile[],
  projectId?: string
): Promise<void> => {
  const picked = await openProjectFiles(offered)
  if (!picked[0]) return
  const id =
    projectId ??
    (await createProject(projectNameOf(picked[0]), readSettings().basemap)).id
  showOnMap(id, { name: 'addData', props: { picked, madeProject: !projectId } })
}
