import type { ReactElement } from 'react'

import { updateSettings, useSettings } from '/app/view/data'
import { t } from '/locales/translate'
import { Section } from '/ui/Section'

import { LengthField } from './LengthField'

export const AntennaSettings = (): ReactElement => (
  <Section title={t('collecting.settings.title')}>
    <LengthField
      label={t('collecting.settings.antennaHeight')}
      hint={t('collecting.settings.antennaHint')}
      metres={useSettings().antennaHeightM}
      onChange={metres => updateSettings({ antennaHeightM: metres ?? 0 })}
    />
  </Section>
)
