import { type ReactElement, useState } from 'react'

import { privateAddressProblem } from '/app/domain/sources/services/address'
import { VERBATIM } from '/app/view/AddUrl/verbatim'
import { updateSettings, useSettings } from '/app/view/data'
import { t } from '/locales/translate'
import { Section } from '/ui/Section'
import { TextField } from '/ui/TextField'

import { useGeocoderKey } from './useGeocoderKey'

export const GeocoderSettings = (): ReactElement => {
  const { geocoderUrl } = useSettings()
  const [key, setKey] = useGeocoderKey()
  const [isTyping, setIsTyping] = useState(false)
  const isChecked = !isTyping && geocoderUrl.trim() !== ''

  return (
    <Section title={t('services.geocoder.title')}>
      <TextField
        {...VERBATIM}
        label={t('services.geocoder.address')}
        hint={t('services.geocoder.addressHint')}
        placeholder="https://…/search?q={query}&key={key}"
        inputMode="url"
        value={geocoderUrl}
        error={isChecked ? privateAddressProblem(geocoderUrl) : undefined}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        onChangeText={text => updateSettings({ geocoderUrl: text })}
      />
      <TextField
        {...VERBATIM}
        secureTextEntry
        label={t('services.geocoder.key')}
        hint={t('offline.url.headerHint')}
        value={key}
        onChangeText={setKey}
      />
    </Section>
  )
}
