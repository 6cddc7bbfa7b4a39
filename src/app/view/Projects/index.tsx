import FolderOpen from 'lucide-react-native/icons/folder-open'
import Plus from 'lucide-react-native/icons/plus'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactElement } from 'react'

import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { EmptyState } from '/ui/EmptyState'
import { IconButton } from '/ui/IconButton'
import { List } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'

import { InstallationNotices } from './InstallationNotices'
import { ProjectRow } from './ProjectRow'
import { SurveyPicture } from './SurveyPicture'
import { useProjects } from './useProjects'

export const ProjectsScreen = (): ReactElement => {
  const { projects, task, create, openFile, trySample, open, showActions } =
    useProjects()
  const hasProjects = !!projects?.length
  const newProject = (
    <Button grow icon={Plus} label={t('projects.new')} onPress={create} />
  )
  const openFileButton = (
    <Button
      grow
      variant="secondary"
      icon={FolderOpen}
      label={t('projects.openFile')}
      onPress={openFile}
    />
  )
  const sample = (
    <Button
      variant="text"
      label={t('projects.trySample')}
      onPress={trySample}
    />
  )

  return (
    <Screen
      ground
      title={t('projects.title')}
      actions={
        <IconButton
          icon={Settings}
          label={t('projects.settings.title')}
          onPress={() => openScreen('settings', {})}
        />
      }
      footer={
        hasProjects && (
          <>
            {openFileButton}
            {newProject}
          </>
        )
      }
    >
      {task.error !== null && <Notice tone="error" message={task.error} />}
      {task.running && <Progress label={t('projects.working')} />}
      {projects?.length === 0 && (
        <EmptyState
          picture={<SurveyPicture />}
          title={t('projects.emptyTitle')}
          message={t('projects.emptyMessage')}
        >
          {newProject}
          {openFileButton}
          {sample}
        </EmptyState>
      )}
      {hasProjects && (
        <>
          <List>
            {projects.map(project => (
              <ProjectRow
                key={project.id}
                project={project}
                onOpen={() => open(project)}
                onMore={() => showActions(project)}
              />
            ))}
          </List>
          {sample}
        </>
      )}
      <InstallationNotices projects={projects ?? []} isBusy={task.running} />
    </Screen>
  )
}
