import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Footprints from 'lucide-react-native/icons/footprints'
import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { useStyles } from '/app/theme'
import { useCoordinateFormat } from '/app/view/Coordinates/useCoordinateFormat'
import { useSettings } from '/app/view/data'
import { altitudeText } from '/app/view/Position/positionText'
import { formatCoordinates } from '/geo/coordinates'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'
import { Stack } from '/ui/Stack'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { positionStatus, positionTitle } from './positionLines'
import { PositionTools } from './PositionTools'
import { makeStyles } from './styles'
import type { Position } from './usePosition'

interface PositionCardProps {
  position: Position
  /** Save was refused for want of a position. */
  isNeeded: boolean
}

/** Green with a position and amber without, to be read at arm's length. */
export const PositionCard = ({
  position,
  isNeeded
}: PositionCardProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { units } = useSettings()
  const format = useCoordinateFormat()
  const [isOpen, setOpen] = useState(false)
  const { capture, positioning } = position
  const isMissing = isNeeded && !capture
  const altitude = capture && altitudeText(capture.observation, units)
  const glyph = positioning?.mode === 'following' ? Footprints : MapPinCheck

  return (
    <View
      role="group"
      aria-label={t('collecting.position.title')}
      style={[
        styles.card,
        !capture && styles.waiting,
        isMissing && styles.missing
      ]}
    >
      <Touchable
        aria-expanded={isOpen || !capture}
        disabled={!capture}
        onPress={() => setOpen(!isOpen)}
        style={styles.summary}
      >
        <Icon
          glyph={capture ? glyph : MapPinOff}
          color={capture ? 'success' : isMissing ? 'error' : 'warning'}
        />
        <Stack grow gap="none">
          <Text variant="strong">{positionTitle(position, units)}</Text>
          {capture && (
            <Text variant="small">
              {formatCoordinates(capture.lonLat, format)}
            </Text>
          )}
          {altitude && <Text variant="small">{altitude}</Text>}
          <Text variant="small" color="textSecondary">
            {positionStatus(position, units)}
          </Text>
        </Stack>
        {capture && <Icon glyph={isOpen ? ChevronUp : ChevronDown} size={20} />}
      </Touchable>
      {(isOpen || !capture) && (
        <View style={styles.details}>
          {isMissing && (
            <Text role="alert" variant="label" color="error">
              {t('collecting.position.needed')}
            </Text>
          )}
          <PositionTools position={position} />
        </View>
      )}
    </View>
  )
}
