import type { ReactElement } from 'react'

import { updateSettings } from '/app/domain/settings/services/settings'
import { useSettings } from '/app/view/data/useSettings'
import { t } from '/locales/translate'
import { Switch } from '/ui/Switch'

export const OfflineSwitch = (): ReactElement => (
  <Switch
    label={t('offline.switch')}
    hint={t('offline.switchHint')}
    value={useSettings().forceOffline}
    onChange={forceOffline => updateSettings({ forceOffline })}
  />
)
