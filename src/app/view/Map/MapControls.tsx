import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { MOST_CHROME_SCALE, useIsWide, useStyles } from '/app/theme'
import { Companions } from '/app/view/App/Companions'
import { Legend } from '/app/view/Legend'
import { LocateButton } from '/app/view/Locate'
import { goBack } from '/app/view/navigation'
import { routes } from '/app/view/routes'
import { DimensionToggle } from '/app/view/Scene/DimensionToggle'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { useSignal } from '/ui/signal'
import { Text } from '/ui/Text'
import { TextScaleLimit } from '/ui/Text/limit'

import { Compass } from './Compass'
import { ScaleBar } from './ScaleBar'
import { useOpenProject, useStage } from './stage/contexts'
import { makeStyles } from './styles'
import { Toolbar } from './Toolbar'

/** Below this height of uncovered map, its buttons would run into each other. */
const ROOM_FOR_BUTTONS = 230

export const MapControls = (): ReactElement => {
  const styles = useStyles(makeStyles)
  const { project } = useOpenProject()
  const { map, panels, insets, isFootCovered, settled, size } = useStage()
  const safe = useSafeAreaInsets()
  const wide = useIsWide()
  const { left, bottom } = useSignal(insets)
  const hasPanel = useSignal(panels.entries).length > 0
  const hasBar = useSignal(isFootCovered)
  const footCovered = hasPanel && (!wide || hasBar)
  const room = useSignal(size).height - safe.top - bottom
  const crowded = footCovered && room < ROOM_FOR_BUTTONS && styles.hidden
  const zoomBy = (step: number): void =>
    map.moveTo(
      { zoom: (settled.get()?.camera.zoom ?? 0) + step },
      { durationMs: 200 }
    )

  return (
    <View
      style={[
        styles.controls,
        {
          top: safe.top,
          right: safe.right,
          left,
          bottom: footCovered ? bottom : safe.bottom
        }
      ]}
    >
      <View style={styles.titleBar}>
        <IconButton
          icon={ArrowLeft}
          label={t('projects.title')}
          onPress={() => panels.leave(goBack)}
        />
        <Text
          role="heading"
          variant="strong"
          maxFontSizeMultiplier={MOST_CHROME_SCALE}
          numberOfLines={1}
          style={styles.title}
        >
          {project.name}
        </Text>
        <IconButton
          icon={Search}
          label={t('map.find')}
          onPress={() => panels.start('find', {})}
        />
      </View>
      <View style={styles.middle}>
        <View style={styles.notes}>
          <View style={styles.companions}>
            <Companions of={routes.mapCompanions} />
          </View>
          <View style={[styles.key, crowded]}>
            <TextScaleLimit value={MOST_CHROME_SCALE}>
              {!footCovered && <Legend />}
              <ScaleBar />
            </TextScaleLimit>
          </View>
        </View>
        <View style={[styles.buttons, crowded]}>
          <View style={styles.group}>
            <Compass />
            <DimensionToggle />
          </View>
          <View style={styles.group}>
            {wide && (
              <IconButton
                floating
                icon={Plus}
                label={t('map.zoomIn')}
                onPress={() => zoomBy(1)}
              />
            )}
            {wide && (
              <IconButton
                floating
                icon={Minus}
                label={t('map.zoomOut')}
                onPress={() => zoomBy(-1)}
              />
            )}
            <LocateButton />
          </View>
        </View>
      </View>
      {!footCovered && <Toolbar />}
    </View>
  )
}
