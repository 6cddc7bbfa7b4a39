import type { ReactElement } from 'react'

import { Companions } from '/app/view/App/Companions'
import { updateSettings, useSettings } from '/app/view/data'
import { goBack } from '/app/view/navigation'
import { routes } from '/app/view/routes'
import { t } from '/locales/translate'
import { Screen } from '/ui/Screen'
import { Section } from '/ui/Section'
import { Segmented } from '/ui/Segmented'
import { TextField } from '/ui/TextField'

export const SettingsScreen = (): ReactElement => {
  const settings = useSettings()

  return (
    <Screen title={t('projects.settings.title')} onBack={goBack}>
      <TextField
        label={t('projects.settings.collectorName')}
        hint={t('projects.settings.collectorHint')}
        value={settings.collectorName}
        autoCapitalize="words"
        onChangeText={collectorName => updateSettings({ collectorName })}
      />
      <Section title={t('projects.settings.basemap')}>
        <Segmented
          label={t('projects.settings.basemap')}
          value={settings.basemap}
          options={[
            { value: 'world', label: t('layers.worldBasemap') },
            { value: 'none', label: t('common.none') }
          ]}
          onChange={basemap => updateSettings({ basemap })}
        />
      </Section>
      <Section title={t('projects.settings.units')}>
        <Segmented
          label={t('projects.settings.units')}
          value={settings.units}
          options={[
            { value: 'metric', label: t('projects.settings.metric') },
            { value: 'imperial', label: t('projects.settings.imperial') }
          ]}
          onChange={units => updateSettings({ units })}
        />
      </Section>
      <Companions of={routes.settingsSections} />
    </Screen>
  )
}
