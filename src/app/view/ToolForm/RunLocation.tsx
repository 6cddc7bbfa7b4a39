import type { ReactElement } from 'react'

import { RUN_LOCATIONS, type ToolRun } from '/app/domain/tools/models/ToolRun'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'
import { Segmented } from '/ui/Segmented'
import { Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

interface RunLocationProps {
  location: ToolRun['location']
  pythonUrl: string | null
  onChange: (location: ToolRun['location']) => void
}

export const RunLocation = ({
  location,
  pythonUrl,
  onChange
}: RunLocationProps): ReactElement => (
  <Stack gap="s">
    <Segmented
      label={t('tools.location.label')}
      options={RUN_LOCATIONS.map(value => ({
        value,
        label: t(`tools.location.${value}`)
      }))}
      value={location}
      onChange={onChange}
    />
    {location === 'python' && pythonUrl && (
      <Text variant="small" color="textSecondary">
        {t('tools.location.sendsTo', { url: pythonUrl })}
      </Text>
    )}
    {location === 'python' && !pythonUrl && (
      <Notice message={t('tools.errors.noPython')}>
        <Button
          variant="secondary"
          label={t('tools.location.setUp')}
          onPress={() => openScreen('connection', { kind: 'python' })}
        />
      </Notice>
    )}
  </Stack>
)
