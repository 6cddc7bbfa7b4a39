import type { ReactElement } from 'react'

import { permissions } from '/libs/permissions'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { toastError } from '/ui/Toast'

/** Leads to where a denied permission is given back. A browser has no such place. */
export const SettingsShortcut = (): ReactElement | null => {
  const { openSettings } = permissions
  return (
    openSettings && (
      <Button
        variant="text"
        label={t('collecting.position.openSettings')}
        onPress={() => void openSettings().catch(toastError)}
      />
    )
  )
}
