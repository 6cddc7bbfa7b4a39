import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FilePlus from 'lucide-react-native/icons/file-plus'
import Layers from 'lucide-react-native/icons/layers'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import PenTool from 'lucide-react-native/icons/pen-tool'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { useStyles } from '/app/theme'
import { useFontScale } from '/libs/textSize'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'

import { useStage } from './stage/contexts'
import { makeStyles, TOOLBAR_WIDTH } from './styles'

const ROOM_FOR_ICON = 385
const ROOM_FOR_MARGINS = 360
const ROOM_FOR_LABEL = 310

export const Toolbar = (): ReactElement => {
  const styles = useStyles(makeStyles)
  const { start } = useStage().panels
  const { width } = useWindowDimensions()
  const room = Math.min(width, TOOLBAR_WIDTH) / useFontScale()
  const narrow = room < ROOM_FOR_MARGINS
  const collect = {
    label: t('map.collect'),
    onPress: () => start('collect', {})
  }

  return (
    <View role="toolbar" aria-label={t('map.toolbar')} style={styles.toolbar}>
      <IconButton
        captioned
        narrow={narrow}
        icon={Layers}
        label={t('layers.title')}
        onPress={() => start('layers', {})}
      />
      <IconButton
        captioned
        narrow={narrow}
        icon={FilePlus}
        label={t('map.addData')}
        onPress={() => start('addData', {})}
      />
      <IconButton
        captioned
        narrow={narrow}
        icon={PenTool}
        label={t('map.draw')}
        onPress={() => start('editShape', {})}
      />
      <IconButton
        captioned
        narrow={narrow}
        icon={Ellipsis}
        label={t('map.more')}
        onPress={() => start('menu', {})}
      />
      {room < ROOM_FOR_LABEL ? (
        <IconButton filled icon={MapPinPlus} {...collect} />
      ) : (
        <Button
          icon={room >= ROOM_FOR_ICON ? MapPinPlus : undefined}
          {...collect}
        />
      )}
    </View>
  )
}
