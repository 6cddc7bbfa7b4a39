import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'

export const CrashNotice = ({
  reason,
  onRetry
}: {
  reason: string
  onRetry: () => void
}): ReactElement => (
  <Notice tone="error" title={t('common.crashSafe')} message={reason}>
    <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
  </Notice>
)
