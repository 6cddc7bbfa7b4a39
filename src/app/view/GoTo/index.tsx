import { type ReactElement, useState } from 'react'

import { CoordinateField } from '/app/view/Coordinates/CoordinateField'
import { useCoordinateFormat } from '/app/view/Coordinates/useCoordinateFormat'
import { usePanels } from '/app/view/Map/stage'
import type { CollectingPanels } from '/app/view/routes/collecting'
import { formatCoordinates } from '/geo/coordinates'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Sheet } from '/ui/Sheet'
import { Text } from '/ui/Text'

import { GuidanceBar } from './GuidanceBar'

export const GoToPanel = ({
  target,
  name
}: CollectingPanels['goTo']): ReactElement => {
  const panels = usePanels()
  const format = useCoordinateFormat()
  const [typed, setTyped] = useState<LonLat | null>(null)
  if (target) {
    return (
      <GuidanceBar
        target={target}
        name={name ?? formatCoordinates(target, format)}
      />
    )
  }

  const start = (): void => {
    if (typed) panels.replace('goTo', { target: typed })
  }
  return (
    <Sheet
      title={t('collecting.goTo.title')}
      footer={
        <Button
          grow
          label={t('collecting.goTo.start')}
          disabled={!typed}
          onPress={start}
        />
      }
    >
      <Text color="textSecondary">{t('collecting.goTo.message')}</Text>
      <CoordinateField autoFocus onChange={setTyped} onSubmit={start} />
    </Sheet>
  )
}
