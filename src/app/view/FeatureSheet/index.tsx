import History from 'lucide-react-native/icons/history'
import Navigation from 'lucide-react-native/icons/navigation'
import Pencil from 'lucide-react-native/icons/pencil'
import Scan from 'lucide-react-native/icons/scan'
import Spline from 'lucide-react-native/icons/spline'
import Table from 'lucide-react-native/icons/table'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import type { Feature } from '/app/domain/features/models/Feature'
import { readFeature } from '/app/domain/features/services'
import {
  attributeFacts,
  featureTitle
} from '/app/domain/inspecting/services/describeFeature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { ChildRecords } from '/app/view/ChildRecords'
import { ParentLink } from '/app/view/ChildRecords/ParentLink'
import { useLayerQuery } from '/app/view/data'
import { lockLabel } from '/app/view/Layers/layerSummary'
import { useFeatureLayer, usePanels } from '/app/view/Map/stage'
import { openScreen } from '/app/view/navigation'
import { PhotoStrip } from '/app/view/PhotoStrip'
import { ObservationSummary } from '/app/view/Position/ObservationSummary'
import type { PanelProps } from '/app/view/routes'
import { errorText, t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Facts } from '/ui/Facts'
import { IconButton } from '/ui/IconButton'
import { Notice } from '/ui/Notice'
import { Sheet } from '/ui/Sheet'
import { Tiles } from '/ui/Tiles'

import { useFeatureSheet } from './useFeatureSheet'

interface FeatureViewProps {
  layer: FeatureLayer
  feature: Feature
  zoom?: boolean
}

const FeatureView = ({
  layer,
  feature,
  zoom
}: FeatureViewProps): ReactElement => {
  const { measures, middle, zoomTo, remove } = useFeatureSheet(
    layer,
    feature,
    zoom
  )
  const { open } = usePanels()
  const { editable, projectId } = layer
  const ids = { layerId: layer.id, featureId: feature.id }
  const title = featureTitle(layer, feature)
  const attributes = attributeFacts(layer, feature)

  return (
    <Sheet
      title={title}
      subtitle={
        editable ? layer.name : `${layer.name} · ${lockLabel(layer.source)}`
      }
      footer={
        <>
          {zoomTo && (
            <IconButton
              captioned
              icon={Scan}
              label={t('layers.zoom')}
              onPress={zoomTo}
            />
          )}
          {middle && (
            <IconButton
              captioned
              icon={Navigation}
              label={t('map.goTo')}
              onPress={() => open('goTo', { target: middle, name: title })}
            />
          )}
          {editable && layer.table.geometryFamily !== 'none' && (
            <IconButton
              captioned
              icon={Spline}
              label={t('layers.editShape')}
              onPress={() => open('editShape', ids)}
            />
          )}
          <Button
            grow
            icon={Pencil}
            label={t('common.edit')}
            disabled={!editable}
            onPress={() => open('featureForm', ids)}
          />
        </>
      }
    >
      {feature.parentKey && (
        <ParentLink layer={layer} parentKey={feature.parentKey} />
      )}
      <PhotoStrip projectId={projectId} names={feature.photos} />
      {attributes.length > 0 && <Facts facts={attributes} />}
      <ChildRecords layer={layer} feature={feature} />
      {measures.length > 0 && <Facts facts={measures} />}
      {feature.observation && (
        <ObservationSummary observation={feature.observation} />
      )}
      <Tiles
        tiles={[
          {
            icon: Table,
            label: t('layers.showInTable'),
            onPress: () => openScreen('table', { projectId, ...ids })
          },
          {
            icon: History,
            label: t('layers.history'),
            onPress: () => open('history', ids)
          },
          editable && {
            icon: Trash,
            label: t('common.delete'),
            onPress: remove,
            danger: true
          }
        ]}
      />
    </Sheet>
  )
}

export const FeaturePanel = ({
  layerId,
  featureId,
  zoom
}: PanelProps['feature']): ReactElement | null => {
  const layer = useFeatureLayer(layerId)
  const { data: feature, error } = useLayerQuery(
    layer,
    ['feature', featureId],
    async () => (layer ? readFeature(layer, featureId) : null)
  )

  if (layer && feature)
    return <FeatureView layer={layer} feature={feature} zoom={zoom} />
  if (layer && feature === undefined && !error) return null
  return (
    <Sheet title={t('layers.featureNumber', { id: featureId })}>
      <Notice
        tone={error ? 'error' : 'info'}
        message={error ? errorText(error) : t('layers.featureGone')}
      />
    </Sheet>
  )
}
