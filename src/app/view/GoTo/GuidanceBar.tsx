import Check from 'lucide-react-native/icons/check'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Navigation from 'lucide-react-native/icons/navigation-2'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { compassPoint } from '/app/domain/position/services/arrival'
import { useStyles } from '/app/theme'
import { useSettings } from '/app/view/data'
import { usePanels } from '/app/view/Map/stage'
import { gpsText } from '/app/view/Position/positionText'
import { SettingsShortcut } from '/app/view/Position/SettingsShortcut'
import { formatLength } from '/geo/measure'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { Button } from '/ui/Button'
import { Icon } from '/ui/Icon'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { makeStyles } from './styles'
import { useGuidance } from './useGuidance'

interface GuidanceBarProps {
  target: LonLat
  name: string
}

export const GuidanceBar = ({
  target,
  name
}: GuidanceBarProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const panels = usePanels()
  const { units } = useSettings()
  const { gps, way, upBearing } = useGuidance(target)
  const turn = way && !way.isThere ? way.bearing - upBearing : 0

  return (
    <Bar label={t('collecting.goTo.title')}>
      <Row gap="m" style={styles.guide}>
        <View
          style={[
            styles.dial,
            way?.isThere && styles.arrived,
            { transform: [{ rotate: `${turn}deg` }] }
          ]}
        >
          <Icon
            glyph={way ? (way.isThere ? Check : Navigation) : MapPinOff}
            color={way?.isThere ? 'success' : 'primary'}
            size={44}
          />
        </View>
        <Stack grow gap="none">
          <Text variant="small" numberOfLines={1}>
            {name}
          </Text>
          {way?.isThere && (
            <Text role="alert" variant="title" color="success">
              {t('collecting.goTo.arrived')}
            </Text>
          )}
          {way && (
            <Text variant={way.isThere ? 'strong' : 'title'}>
              {t('collecting.goTo.way', {
                distance: formatLength(
                  Math.round(way.distanceM * 10) / 10,
                  units
                ),
                bearing: Math.round(way.bearing) % 360,
                point: t(`collecting.goTo.points.${compassPoint(way.bearing)}`)
              })}
            </Text>
          )}
          <Text variant="small" color="textSecondary">
            {gpsText(gps, null, units)}
          </Text>
        </Stack>
      </Row>
      {gps.fault === 'denied' && <SettingsShortcut />}
      <Button
        variant={way?.isThere ? 'primary' : 'secondary'}
        label={t(way?.isThere ? 'common.done' : 'collecting.goTo.stop')}
        onPress={panels.close}
      />
    </Bar>
  )
}
