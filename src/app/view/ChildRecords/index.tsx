import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'

import { childTables } from '/app/domain/collecting/services/collectLayers'
import type { Feature } from '/app/domain/features/models/Feature'
import { readChildren } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayerQuery } from '/app/view/data'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import { RecordRow } from '/app/view/Observations/RecordRow'
import { errorText, t } from '/locales/translate'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Section } from '/ui/Section'

const PAGE = 10

interface ChildRecordsProps {
  layer: FeatureLayer
  feature: Feature
}

const ChildTable = ({
  layer,
  feature: { key: parentKey }
}: ChildRecordsProps): ReactElement => {
  const panels = usePanels()
  const [limit, setLimit] = useState(PAGE)
  const { data: records = [], error } = useLayerQuery(
    layer,
    ['children', parentKey],
    () => readChildren(layer, parentKey)
  )

  return (
    <Section title={`${layer.name} (${records.length})`}>
      {error && <Notice tone="error" message={errorText(error)} />}
      <List>
        {layer.editable && (
          <ListItem
            icon={Plus}
            title={t('collecting.visits.add', { name: layer.name })}
            onPress={() =>
              panels.open('featureForm', { layerId: layer.id, parentKey })
            }
          />
        )}
        {records.slice(0, limit).map(record => (
          <RecordRow key={record.id} layer={layer} feature={record} />
        ))}
        {records.length > limit && (
          <ListItem
            title={t('collecting.observations.more')}
            onPress={() => setLimit(limit + PAGE)}
          />
        )}
      </List>
    </Section>
  )
}

/** A feature's records in each of its layer's child tables, newest first. */
export const ChildRecords = ({
  layer,
  feature
}: ChildRecordsProps): ReactElement => (
  <>
    {childTables(useOpenProject().layers, layer).map(child => (
      <ChildTable key={child.id} layer={child} feature={feature} />
    ))}
  </>
)
