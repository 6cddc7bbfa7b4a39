import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Copy from 'lucide-react-native/icons/copy'
import History from 'lucide-react-native/icons/history'
import Palette from 'lucide-react-native/icons/palette'
import Pencil from 'lucide-react-native/icons/pencil'
import Scan from 'lucide-react-native/icons/scan'
import Share from 'lucide-react-native/icons/share'
import SquareDashed from 'lucide-react-native/icons/square-dashed-mouse-pointer'
import Table from 'lucide-react-native/icons/table'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import type { Layer } from '/app/domain/layers/models/Layer'
import { isRasterLayer } from '/app/domain/rasters/models/RasterLayer'
import { changeLayer } from '/app/view/data'
import { layerSummary } from '/app/view/Layers/layerSummary'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { openScreen } from '/app/view/navigation'
import { RemoteFeatures } from '/app/view/RemoteFeatures'
import type { PanelProps } from '/app/view/routes'
import { SolidDetails } from '/app/view/SolidDetails'
import { TileLayerStatus } from '/app/view/TileLayers/TileLayerStatus'
import { t } from '/locales/translate'
import { Facts } from '/ui/Facts'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Sheet } from '/ui/Sheet'
import { Slider } from '/ui/Slider'
import { Switch } from '/ui/Switch'
import { Tiles } from '/ui/Tiles'

import { useLayerDetails } from './useLayerDetails'

interface DetailsProps {
  layer: Layer
  isNew?: boolean
}

const Details = ({ layer, isNew }: DetailsProps): ReactElement => {
  const { task, facts, zoomTo, exportTiff, raise, rename, duplicate, remove } =
    useLayerDetails(layer, isNew)
  const { open } = usePanels()
  const { layers } = useOpenProject()
  const { id: layerId, projectId, table } = layer
  const { remote } = layer.source
  const isDrawn = table?.geometryFamily !== 'none'
  const error = task.error ?? layer.source.error

  return (
    <Sheet title={layer.name} subtitle={layerSummary(layer, layers)}>
      {error !== null && <Notice tone="error" message={error} />}
      <TileLayerStatus layer={layer} />
      {remote && <RemoteFeatures layer={layer} remote={remote} />}
      {task.running && (
        <Progress
          label={t('projects.working')}
          fraction={task.progress}
          onCancel={task.progress === null ? undefined : task.cancel}
        />
      )}
      <Tiles
        columns={4}
        tiles={[
          isRasterLayer(layer) && {
            icon: Palette,
            label: t('styling.title'),
            onPress: () => open('rasterStyle', { layerId })
          },
          !!table &&
            isDrawn && {
              icon: Palette,
              label: t('styling.title'),
              onPress: () => open('style', { layerId })
            },
          !!table && {
            icon: Table,
            label: t('layers.attributeTable'),
            onPress: () => openScreen('table', { projectId, layerId })
          },
          !!zoomTo && {
            icon: Scan,
            label: t('layers.zoomTo'),
            onPress: zoomTo
          },
          !!exportTiff && {
            icon: Share,
            label: t('map.export'),
            onPress: exportTiff
          },
          !!table && {
            icon: Share,
            label: t('map.export'),
            onPress: () => openScreen('export', { projectId, layerId })
          },
          !!table &&
            layer.editable && {
              icon: ClipboardList,
              label: t('layers.form'),
              onPress: () => openScreen('formDesigner', { projectId, layerId })
            },
          !!table &&
            isDrawn &&
            layer.editable && {
              icon: SquareDashed,
              label: t('layers.select'),
              onPress: () => open('selectFeatures', { layerId })
            },
          !!table && {
            icon: History,
            label: t('layers.history'),
            onPress: () => open('history', { layerId })
          },
          { icon: Pencil, label: t('common.rename'), onPress: rename },
          { icon: Copy, label: t('common.duplicate'), onPress: duplicate },
          !!raise && {
            icon: ArrowUp,
            label: t('layers.moveUp'),
            onPress: raise
          },
          {
            icon: Trash,
            label: t('common.remove'),
            onPress: remove,
            danger: true
          }
        ]}
      />
      <SolidDetails layer={layer} />
      {isDrawn && (
        <Slider
          label={t('layers.opacity')}
          min={0}
          max={100}
          step={5}
          unit="%"
          value={Math.round(layer.opacity * 100)}
          onChange={percent => changeLayer(layer, { opacity: percent / 100 })}
        />
      )}
      {table && !remote && (
        <Switch
          label={t('layers.lock')}
          value={!layer.editable}
          onChange={locked => changeLayer(layer, { editable: !locked })}
        />
      )}
      <Facts facts={facts} />
    </Sheet>
  )
}

export const LayerPanel = ({
  layerId,
  isNew
}: PanelProps['layer']): ReactElement | undefined => {
  const layer = useOpenProject().layers.find(({ id }) => id === layerId)
  return layer && <Details key={layerId} layer={layer} isNew={isNew} />
}
