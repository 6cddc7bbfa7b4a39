import Package from 'lucide-react-native/icons/package'
import { useSyncExternalStore } from 'react'

import type { ProjectSummary } from '/app/domain/projects/models/Project'
import { openScreen } from '/app/view/navigation'
import { installation } from '/libs/installation'
import type { InstallationState } from '/libs/installation/types'
import { t } from '/locales/translate'
import { askChoice, inform } from '/ui/Dialog/prompts'
import { toastError } from '/ui/Toast'

interface InstallationControls extends InstallationState {
  install: () => void
  backUp: () => void
  update: () => void
}

const install = async (): Promise<void> => {
  if (await installation.install()) return
  inform(t('about.eviction.install'), t('about.eviction.installByHand'))
}

const backUp = async (projects: ProjectSummary[]): Promise<void> => {
  const projectId = await askChoice({
    title: t('about.eviction.backUp'),
    message: t('about.eviction.chooseProject'),
    options: projects.map(({ id, name, fault }) => ({
      icon: Package,
      title: name,
      disabled: !!fault,
      value: id
    }))
  })
  if (projectId) openScreen('sharePackage', { projectId })
}

export const useInstallation = (
  projects: ProjectSummary[]
): InstallationControls => ({
  ...useSyncExternalStore(installation.subscribe, installation.current),
  install: () => void install().catch(toastError),
  backUp: () => void backUp(projects),
  update: installation.update
})
