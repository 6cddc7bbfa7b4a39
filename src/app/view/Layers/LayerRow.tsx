import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Grip from 'lucide-react-native/icons/grip-vertical'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'

import type { Layer } from '/app/domain/layers/models/Layer'
import { useStyles } from '/app/theme'
import { changeLayer } from '/app/view/data'
import { LayerSwatch } from '/app/view/Legend/LayerSwatch'
import {
  statusText,
  useDrawingStatus
} from '/app/view/Map/LayerDrawing/drawingStatus'
import { useOpenProject, usePanels, useViewport } from '/app/view/Map/stage'
import { RemoteFeaturesBadge } from '/app/view/RemoteFeatures/RemoteFeaturesBadge'
import { TileLayerBadge } from '/app/view/TileLayers/TileLayerStatus'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'
import { IconButton } from '/ui/IconButton'
import { ListItem } from '/ui/List'
import { Touchable } from '/ui/Touchable'

import { layerSummary, zoomStatus } from './layerSummary'
import { makeStyles } from './styles'

interface RowProps {
  layer: Layer
  subtitle: string
}

const Row = ({ layer, subtitle }: RowProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const drag = useReorderableDrag()
  const { open } = usePanels()
  const { name, visible } = layer

  return (
    <View style={styles.row}>
      <ListItem
        title={name}
        subtitle={subtitle}
        leading={<LayerSwatch layer={layer} />}
        badge={
          layer.source.remote ? (
            <RemoteFeaturesBadge layer={layer} />
          ) : (
            <TileLayerBadge layer={layer} />
          )
        }
        onPress={() => open('layer', { layerId: layer.id })}
        trailing={
          <>
            {layer.table?.geometryFamily !== 'none' && (
              <IconButton
                icon={visible ? Eye : EyeOff}
                label={t(visible ? 'layers.hide' : 'layers.show', { name })}
                onPress={() => changeLayer(layer, { visible: !visible })}
              />
            )}
            <Touchable
              aria-label={t('layers.reorder', { name })}
              unstable_pressDelay={0}
              onPressIn={drag}
              style={styles.handle}
            >
              <Icon glyph={Grip} color="textSecondary" />
            </Touchable>
          </>
        }
      />
    </View>
  )
}

/** Or a change to one layer, and every move of the map, would draw all the rows again. */
const SettledRow = memo(Row)

export const LayerRow = ({ layer }: { layer: Layer }): ReactElement => {
  const { layers } = useOpenProject()
  const status = statusText(useDrawingStatus(layer.id))
  const zoom = useViewport()?.camera.zoom
  const lines = [layerSummary(layer, layers), zoomStatus(layer, zoom), status]
  return (
    <SettledRow layer={layer} subtitle={lines.filter(Boolean).join('\n')} />
  )
}
