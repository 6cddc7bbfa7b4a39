import Plus from 'lucide-react-native/icons/plus'
import Repeat from 'lucide-react-native/icons/repeat'
import type { ReactElement } from 'react'

import { childTables } from '/app/domain/collecting/services/collectLayers'
import { createChildTable } from '/app/domain/collecting/services/createLayer'
import { visitsPlan } from '/app/domain/collecting/services/templates'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayers } from '/app/view/data'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { askText } from '/ui/Dialog/prompts'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { toastError } from '/ui/Toast'

const design = ({ projectId, id }: FeatureLayer): void =>
  openScreen('formDesigner', { projectId, layerId: id })

const addTable = async (parent: FeatureLayer): Promise<void> => {
  const name = await askText({
    title: t('collecting.visits.addTable'),
    label: t('collecting.visits.tableName'),
    initial: t('collecting.templates.inspections'),
    action: t('common.create')
  })
  if (name) design(await createChildTable(parent, visitsPlan(name)))
}

export const VisitTables = ({
  layer
}: {
  layer: FeatureLayer
}): ReactElement => {
  const { data: layers = [] } = useLayers(layer.projectId)
  return (
    <Section title={t('collecting.visits.title')}>
      <List>
        {childTables(layers, layer).map(child => (
          <ListItem
            key={child.id}
            icon={Repeat}
            title={child.name}
            subtitle={t('collecting.designer.open')}
            onPress={() => design(child)}
          />
        ))}
        <ListItem
          icon={Plus}
          title={t('collecting.visits.addTable')}
          subtitle={t('collecting.visits.hint')}
          onPress={() => void addTable(layer).catch(toastError)}
        />
      </List>
    </Section>
  )
}
