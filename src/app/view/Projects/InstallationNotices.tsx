import type { ReactElement } from 'react'

import type { ProjectSummary } from '/app/domain/projects/models/Project'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'

import { useInstallation } from './useInstallation'

export const InstallationNotices = ({
  projects,
  isBusy
}: {
  projects: ProjectSummary[]
  isBusy: boolean
}): ReactElement => {
  const { mayEvict, isInstalled, hasUpdate, install, backUp, update } =
    useInstallation(projects)

  return (
    <>
      {hasUpdate && (
        <Notice message={t('about.update.ready')}>
          <Button
            variant="secondary"
            label={t('about.update.restart')}
            disabled={isBusy}
            onPress={update}
          />
        </Notice>
      )}
      {mayEvict && projects.length > 0 && (
        <Notice
          tone="warning"
          title={t('about.eviction.title')}
          message={t(`about.eviction.${isInstalled ? 'installed' : 'inTab'}`)}
        >
          {!isInstalled && (
            <Button
              variant="secondary"
              label={t('about.eviction.install')}
              onPress={install}
            />
          )}
          <Button
            variant="secondary"
            label={t('about.eviction.backUp')}
            onPress={backUp}
          />
        </Notice>
      )}
    </>
  )
}
