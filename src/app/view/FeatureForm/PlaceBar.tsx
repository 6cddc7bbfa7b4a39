import Keyboard from 'lucide-react-native/icons/keyboard'
import { type ReactElement, useState } from 'react'

import { CoordinatesDialog } from '/app/view/Coordinates/CoordinatesDialog'
import { useCoordinateFormat } from '/app/view/Coordinates/useCoordinateFormat'
import { useSettings } from '/app/view/data'
import { formatCoordinates } from '/geo/coordinates'
import { formatLength } from '/geo/measure'
import { t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { usePlacing } from './usePlacing'
import type { Position } from './usePosition'

export const PlaceBar = ({
  position: { capture, gps, place, setPlacing }
}: {
  position: Position
}): ReactElement => {
  const { units } = useSettings()
  const format = useCoordinateFormat()
  const [isTyping, setTyping] = useState(false)
  const { centre, roughM } = usePlacing((capture ?? gps.lastFix)?.lonLat)

  return (
    <Bar label={t('collecting.place.title')}>
      <Stack gap="none">
        <Text variant="strong" align="center">
          {centre && formatCoordinates(centre, format)}
        </Text>
        <Text
          variant="small"
          color={roughM ? 'warning' : 'textSecondary'}
          align="center"
        >
          {roughM
            ? t('collecting.place.rough', {
                distance: formatLength(roughM, units)
              })
            : t('collecting.place.hint')}
        </Text>
      </Stack>
      <Row>
        <IconButton
          icon={Keyboard}
          label={t('collecting.place.type')}
          onPress={() => setTyping(true)}
        />
        <Button
          grow
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setPlacing(false)}
        />
        <Button
          grow
          label={t('collecting.place.confirm')}
          disabled={!centre}
          onPress={() => centre && place(centre)}
        />
      </Row>
      {isTyping && (
        <CoordinatesDialog
          onAnswer={lonLat => (lonLat ? place(lonLat) : setTyping(false))}
        />
      )}
    </Bar>
  )
}
