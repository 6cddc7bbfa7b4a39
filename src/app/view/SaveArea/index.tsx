import Check from 'lucide-react-native/icons/check'
import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'

import { MAX_NAME_LENGTH } from '/app/domain/projects/models/Project'
import type { OfflinePanels } from '/app/view/routes/offline'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Chip } from '/ui/Chip'
import { Notice } from '/ui/Notice'
import { Sheet } from '/ui/Sheet'
import { Slider } from '/ui/Slider'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'
import { TextField } from '/ui/TextField'

import { useSaveArea } from './useSaveArea'

export const SaveAreaPanel = ({
  layerIds
}: OfflinePanels['saveArea']): ReactElement => {
  const {
    layers,
    detail,
    maxDetail,
    setDetail,
    detailText,
    name,
    setName,
    defaultName,
    estimate,
    task,
    download
  } = useSaveArea(layerIds)

  return (
    <Sheet
      title={t('offline.save.title')}
      subtitle={t('offline.save.subtitle')}
      footer={
        <Button
          grow
          icon={Download}
          label={t('offline.save.download')}
          disabled={!estimate.canSave}
          busy={task.running}
          onPress={download}
        />
      }
    >
      <Notice
        tone={task.error ? 'error' : estimate.tone}
        message={task.error ?? estimate.message}
      />
      <Stack gap="none">
        <Slider
          label={t('offline.save.detail')}
          min={0}
          max={maxDetail}
          step={1}
          value={detail}
          onChange={setDetail}
        />
        <Text variant="small" color="textSecondary">
          {detailText}
        </Text>
      </Stack>
      <Row wrap role="group" aria-label={t('offline.save.layers')}>
        <Text variant="small">{t('offline.save.layers')}</Text>
        {layers.map(({ layer, isChosen, toggle }) => (
          <Chip
            key={layer.id}
            icon={isChosen ? Check : undefined}
            label={layer.name}
            selected={isChosen}
            onPress={toggle}
          />
        ))}
      </Row>
      <TextField
        label={t('offline.save.name')}
        placeholder={defaultName}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Text variant="small" color="textSecondary">
        {t('offline.save.terms')}
      </Text>
    </Sheet>
  )
}
