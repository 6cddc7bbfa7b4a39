import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FilePlus from 'lucide-react-native/icons/file-plus'
import Layers from 'lucide-react-native/icons/layers'
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import PenTool from 'lucide-react-native/icons/pen-tool'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { useStyles } from '/app/theme'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'

import { useStage } from './stage/contexts'
import { makeStyles } from './styles'

const ROOM_FOR_ICON = 385
const ROOM_FOR_MARGINS = 360

export const Toolbar = (): ReactElement => {
  const styles = useStyles(makeStyles)
  const { start } = useStage().panels
  const { width, fontScale } = useWindowDimensions()
  const narrow = width / fontScale < ROOM_FOR_MARGINS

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
      <Button
        icon={width / fontScale >= ROOM_FOR_ICON ? MapPinPlus : undefined}
        label={t('map.collect')}
        onPress={() => start('collect', {})}
      />
    </View>
  )
}
