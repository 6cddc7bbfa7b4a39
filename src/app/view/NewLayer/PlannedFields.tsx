import Plus from 'lucide-react-native/icons/plus'
import Repeat from 'lucide-react-native/icons/repeat'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'

import type { LayerPlan } from '/app/domain/collecting/models/Template'
import { WIDGET_ICONS } from '/app/view/FormDesigner/WidgetChips'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'

import { NewFieldDialog } from './NewFieldDialog'

interface PlannedFieldsProps {
  plan: LayerPlan
  onChange: (changes: Partial<LayerPlan>) => void
}

export const PlannedFields = ({
  plan: { fields, visits },
  onChange
}: PlannedFieldsProps): ReactElement => {
  const [isAdding, setAdding] = useState(false)
  const removeButton = (
    name: string,
    changes: Partial<LayerPlan>
  ): ReactElement => (
    <IconButton
      icon={X}
      label={t('collecting.newLayer.remove', { name })}
      onPress={() => onChange(changes)}
    />
  )

  return (
    <Section title={t('collecting.designer.fields')}>
      <List>
        {fields.map(({ name, widget }) => (
          <ListItem
            key={name}
            icon={WIDGET_ICONS[widget]}
            title={name}
            subtitle={t(`collecting.widgetNames.${widget}`)}
            trailing={removeButton(name, {
              fields: fields.filter(other => other.name !== name)
            })}
          />
        ))}
        {visits && (
          <ListItem
            icon={Repeat}
            title={visits.name}
            subtitle={t('collecting.visits.title')}
            trailing={removeButton(visits.name, { visits: undefined })}
          />
        )}
        <ListItem
          icon={Plus}
          title={t('collecting.designer.addField')}
          onPress={() => setAdding(true)}
        />
      </List>
      {isAdding && (
        <NewFieldDialog
          others={fields}
          onAdd={field => onChange({ fields: [...fields, field] })}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  )
}
