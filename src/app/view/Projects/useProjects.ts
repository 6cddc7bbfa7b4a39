import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'

import { onChange } from '/app/domain/changes/services/changeEvents'
import type { ProjectSummary } from '/app/domain/projects/models/Project'
import { createProject, listProjects } from '/app/domain/projects/services'
import { readSettings } from '/app/domain/settings/services/settings'
import { expectMap } from '/app/view/App/mapExpected'
import { type Task, useTask } from '/app/view/data/useTask'
import { showOnMap } from '/app/view/navigation'
import { filePicker } from '/libs/filePicker'
import { t } from '/locales/translate'
import { projectsSlice } from '/redux/projectsSlice'
import { store, useStored } from '/redux/store'
import { toastError } from '/ui/Toast'

import { askProjectName, chooseProjectAction } from './projectActions'

interface ProjectsState {
  projects: ProjectSummary[] | null
  task: Task
  create: () => void
  openFile: () => void
  trySample: () => void
  open: (project: ProjectSummary) => void
  showActions: (project: ProjectSummary) => void
}

const refresh = (): void =>
  void listProjects().then(
    list => store.dispatch(projectsSlice.actions.listed(list)),
    toastError
  )

export const useProjects = (): ProjectsState => {
  const task = useTask()
  const projects = useStored(state => state.projects.list)
  useEffect(() => {
    if (projects?.length) expectMap()
  }, [projects])
  useFocusEffect(
    useCallback(() => {
      refresh()
      return onChange(refresh)
    }, [])
  )

  const create = async (): Promise<void> => {
    expectMap()
    const name = await askProjectName(t('projects.new'), t('common.create'))
    if (name !== null)
      await task.run(async () =>
        showOnMap((await createProject(name, readSettings().basemap)).id)
      )
  }

  const openFile = async (): Promise<void> => {
    expectMap()
    const picked = await filePicker.pick()
    if (picked.length === 0) return
    await task.run(async () => {
      const { openFiles } = await import('/app/view/AddData/openFiles')
      await openFiles(picked)
    })
  }

  const trySample = async (): Promise<void> => {
    expectMap()
    const { createSampleProject } =
      await import('/app/domain/sample/services/createSampleProject')
    showOnMap(await createSampleProject())
  }

  return {
    projects,
    task,
    create: () => void create(),
    openFile: () => void openFile().catch(toastError),
    trySample: () => void task.run(trySample),
    open: ({ id }) => showOnMap(id),
    showActions: project =>
      void chooseProjectAction(project).then(work => work && task.run(work))
  }
}
