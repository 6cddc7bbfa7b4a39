import Copy from 'lucide-react-native/icons/copy'
import Package from 'lucide-react-native/icons/package'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'

import {
  MAX_NAME_LENGTH,
  type ProjectSummary
} from '/app/domain/projects/models/Project'
import {
  deleteProject,
  duplicateProject,
  renameProject
} from '/app/domain/projects/services'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { askChoice, askText, confirm } from '/ui/Dialog/prompts'

export const askProjectName = (
  title: string,
  action: string,
  initial?: string
): Promise<string | null> =>
  askText({
    title,
    action,
    initial,
    label: t('projects.name'),
    maxLength: MAX_NAME_LENGTH
  })

/** Each action asks its questions, then gives the work to do, or null. */
type ProjectAction = (
  project: ProjectSummary
) => Promise<(() => Promise<unknown>) | null>

const rename: ProjectAction = async project => {
  const name = await askProjectName(
    t('projects.rename'),
    t('common.rename'),
    project.name
  )
  return name === null ? null : () => renameProject(project.id, name)
}

const duplicate: ProjectAction = async ({ id, name }) => {
  const room = MAX_NAME_LENGTH - t('projects.copyOf', { name: '' }).length
  return () =>
    duplicateProject(id, t('projects.copyOf', { name: name.slice(0, room) }))
}

const share: ProjectAction = async ({ id }) => {
  openScreen('sharePackage', { projectId: id })
  return null
}

const remove: ProjectAction = async ({ id, name, unsentEdits }) => {
  const agreed = await confirm({
    title: t('projects.deleteTitle', { name }),
    message: [
      unsentEdits > 0 && t('projects.deleteUnsent', { count: unsentEdits }),
      t('projects.deleteMessage')
    ]
      .filter(Boolean)
      .join(' '),
    action: t('common.delete'),
    danger: true
  })
  return agreed ? () => deleteProject(id) : null
}

export const chooseProjectAction: ProjectAction = async project => {
  const action = await askChoice({
    title: project.name,
    options: [
      ...(project.fault
        ? []
        : [
            { icon: Pencil, title: t('common.rename'), value: rename },
            { icon: Copy, title: t('common.duplicate'), value: duplicate },
            { icon: Package, title: t('map.shareProject'), value: share }
          ]),
      { icon: Trash, title: t('common.delete'), danger: true, value: remove }
    ]
  })
  return action && action(project)
}
