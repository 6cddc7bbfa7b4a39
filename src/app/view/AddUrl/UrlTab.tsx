import { type ReactElement, useState } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { URL_TYPE_IDS, urlType } from '/app/domain/sources/services/urlTypes'
import { useIsOffline } from '/app/view/TileLayers/useIsOffline'
import { messageText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Select } from '/ui/Select'
import { Stack } from '/ui/Stack'
import { TextField } from '/ui/TextField'

import { UrlOptions } from './UrlOptions'
import { useUrlTab } from './useUrlTab'
import { VERBATIM } from './verbatim'

interface UrlTabProps {
  projectId: string
  onAdded: (layer: Layer) => void
}

export const UrlTab = ({ projectId, onAdded }: UrlTabProps): ReactElement => {
  const tab = useUrlTab(projectId, onAdded)
  const { form, errors, change, offers, offer, choose, task, submit } = tab
  const [hasOptions, setHasOptions] = useState(false)
  const isOffline = useIsOffline()
  const canSubmit = !isOffline && (offers === null || offer !== null)

  return (
    <Stack>
      {isOffline && (
        <Notice tone="warning" message={t('offline.url.offline')} />
      )}
      <TextField
        {...VERBATIM}
        label={t('offline.url.address')}
        placeholder={`https://…/${urlType(form.type).example}`}
        inputMode="url"
        value={form.address}
        error={errors.address}
        onChangeText={address => change({ address })}
        onSubmitEditing={canSubmit ? submit : undefined}
      />
      <Select
        label={t('offline.url.type')}
        options={URL_TYPE_IDS.map(value => ({
          value,
          label: messageText({ key: urlType(value).label })
        }))}
        value={form.type}
        onChange={type => change({ type })}
      />
      {offers && (
        <Select
          label={t('offline.url.layer')}
          hint={t('offline.url.layerHint', { count: offers.length })}
          options={offers.map(value => ({ value, label: value.name }))}
          value={offer}
          onChange={choose}
        />
      )}
      {hasOptions && <UrlOptions {...tab} />}
      {task.error && <Notice tone="error" message={task.error} />}
      {task.running ? (
        <Progress
          label={t('offline.url.contacting')}
          fraction={task.progress}
          onCancel={task.cancel}
        />
      ) : (
        <Button
          label={t('offline.url.add')}
          disabled={!canSubmit}
          onPress={submit}
        />
      )}
      {!hasOptions && (
        <Button
          variant="text"
          label={t('offline.url.options')}
          onPress={() => setHasOptions(true)}
        />
      )}
    </Stack>
  )
}
