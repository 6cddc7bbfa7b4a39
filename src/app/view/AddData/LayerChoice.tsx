import type { ReactElement } from 'react'

import type { PlannedSource } from '/app/domain/importing/models/ImportPlan'
import type { InspectedLayer } from '/engine/jobs/types/importing'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Stack } from '/ui/Stack'
import { Switch } from '/ui/Switch'

interface LayerChoiceProps {
  source: PlannedSource
  onChange: (chosenLayers: string[]) => void
}

const describe = ({ geometryFamily, featureCount }: InspectedLayer): string =>
  [
    geometryFamily && t(`files.family.${geometryFamily}`),
    featureCount !== null && t('files.featureCount', { count: featureCount })
  ]
    .filter(Boolean)
    .join(' · ')

export const LayerChoice = ({
  source: { layers, chosenLayers },
  onChange
}: LayerChoiceProps): ReactElement => {
  const names = layers.map(({ name }) => name)
  const hasAll = chosenLayers.length === layers.length

  return (
    <Stack gap="none">
      {layers.map(layer => (
        <Switch
          key={layer.name}
          label={layer.name}
          hint={describe(layer)}
          value={chosenLayers.includes(layer.name)}
          onChange={isChosen =>
            onChange(
              names.filter(name =>
                name === layer.name ? isChosen : chosenLayers.includes(name)
              )
            )
          }
        />
      ))}
      {layers.length > 3 && (
        <Button
          variant="text"
          label={t(
            hasAll ? 'files.addData.selectNone' : 'files.addData.selectAll'
          )}
          onPress={() => onChange(hasAll ? [] : names)}
        />
      )}
    </Stack>
  )
}
