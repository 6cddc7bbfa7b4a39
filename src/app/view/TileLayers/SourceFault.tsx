import type { ReactElement } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import type { SourceHealth } from '/app/domain/sources/services/checkSource'
import {
  isHeaderValue,
  secretFor,
  storeSecret
} from '/app/domain/sources/services/secretHeaders'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { askText } from '/ui/Dialog/prompts'
import { Notice } from '/ui/Notice'
import { toastError } from '/ui/Toast'

import { recheckSource } from './useSourceHealth'

/** For an expired token, or a project from another device. The question names the host that will get the value. */
const askForHeader = async (
  { source }: Layer,
  name: string,
  onHeader: (sourceId: string) => void
): Promise<void> => {
  const value = await askText({
    title: t('offline.status.headerTitle', { host: new URL(source.uri).host }),
    label: name,
    action: t('common.save'),
    check: text =>
      isHeaderValue(text.trim()) ? null : t('offline.url.invalidHeaderValue')
  })
  if (value === null) return
  await storeSecret(source.id, secretFor(source.uri, name, value.trim()))
  onHeader(source.id)
}

interface SourceFaultProps {
  layer: Layer
  health: SourceHealth | null
  /** Tries again with the new header. */
  onHeader?: (sourceId: string) => void
}

export const SourceFault = ({
  layer,
  health,
  onHeader = recheckSource
}: SourceFaultProps): ReactElement | null => {
  if (!health || !('reason' in health)) return null
  const [header] = layer.source.headers
  return (
    <Notice
      tone="error"
      message={t('offline.sourceFailed', {
        name: layer.name,
        reason: health.reason
      })}
    >
      {health.state === 'refused' && header ? (
        <Button
          variant="text"
          label={t('offline.status.changeHeader')}
          onPress={() =>
            void askForHeader(layer, header, onHeader).catch(toastError)
          }
        />
      ) : undefined}
    </Notice>
  )
}
