import { format } from 'date-fns'
import type { ReactElement } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import type {
  RemoteCopy,
  Shortfall
} from '/app/domain/remoteFeatures/models/RemoteCopy'
import { SourceFault } from '/app/view/TileLayers/SourceFault'
import { useIsOffline } from '/app/view/TileLayers/useIsOffline'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'

import { useRefreshHealth } from './refreshHealth'
import { RemoteFeaturesBadge } from './RemoteFeaturesBadge'
import { useRemoteFeatures } from './useRemoteFeatures'

const shortfallText = (
  { limit, total }: NonNullable<Shortfall>,
  loaded: number
): string =>
  [
    total === null
      ? t('services.remote.maybeMore', { loaded })
      : t('services.remote.partOf', { loaded, total }),
    t(`services.remote.limit.${limit}`)
  ].join(' ')

interface RemoteFeaturesProps {
  layer: Layer
  remote: RemoteCopy
}

/** For the details of a layer that was downloaded from an address. */
export const RemoteFeatures = ({
  layer,
  remote
}: RemoteFeaturesProps): ReactElement => {
  const { task, refresh, copy } = useRemoteFeatures(layer)
  const health = useRefreshHealth(layer)
  const isOffline = useIsOffline()

  return (
    <>
      {health?.state === 'silent' && <RemoteFeaturesBadge layer={layer} />}
      <SourceFault layer={layer} health={health} onHeader={refresh} />
      {task.error && <Notice tone="error" message={task.error} />}
      {remote.shortfall && (
        <Notice
          tone="warning"
          message={shortfallText(
            remote.shortfall,
            layer.table?.featureCount ?? 0
          )}
        />
      )}
      {task.running ? (
        <Progress
          label={t('projects.working')}
          fraction={task.progress}
          onCancel={task.cancel}
        />
      ) : (
        <Notice
          message={t('services.remote.loaded', {
            time: format(remote.loadedAt, 'PPp')
          })}
        >
          <Button
            variant="text"
            label={t('services.remote.refresh')}
            disabled={isOffline}
            onPress={refresh}
          />
          <Button
            variant="text"
            label={t('services.remote.copy')}
            disabled={!layer.table}
            onPress={copy}
          />
        </Notice>
      )}
    </>
  )
}
