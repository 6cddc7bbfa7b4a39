import type { ReactElement } from 'react'

import type { Observation } from '/app/domain/collecting/models/Observation'
import { formatValue } from '/app/domain/collecting/services/formatValue'
import { useSettings } from '/app/view/data'
import { Text } from '/ui/Text'

import { altitudeText, methodText } from './positionText'

/** How, how well and when a feature's position was obtained. */
export const ObservationSummary = ({
  observation
}: {
  observation: Observation
}): ReactElement => {
  const { units } = useSettings()
  const facts = [
    observation.method !== 'none' && methodText(observation, units),
    altitudeText(observation, units),
    formatValue('datetime', observation.capturedAt)
  ]
  return (
    <Text variant="small" color="textSecondary">
      {facts.filter(Boolean).join(' · ')}
    </Text>
  )
}
