import type { ReactElement } from 'react'

import type { Entry } from '/app/domain/collecting/models/Answer'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { suggestValues } from '/app/domain/table/services/suggestions'
import { useLayerQuery } from '/app/view/data'
import { valueText } from '/app/view/Table/valueText'
import type { FieldDefinition } from '/geo/fields'
import { t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import { Row } from '/ui/Stack'

interface SuggestionsProps {
  layer: FeatureLayer
  field: FieldDefinition
  entry: Entry
  onChoose: (entry: Entry) => void
}

export const Suggestions = ({
  layer,
  field,
  entry,
  onChoose
}: SuggestionsProps): ReactElement | null => {
  const typed = String(entry ?? '')
  const { data } = useLayerQuery(
    layer,
    ['suggestions', field.id, typed],
    signal => suggestValues({ layer, signal }, field, typed)
  )
  const values = data?.filter(value => String(value) !== typed) ?? []
  if (values.length === 0) return null

  return (
    <Row wrap role="group" aria-label={t('table.filter.suggestions')}>
      {values.map(value => (
        <Chip
          key={String(value)}
          label={valueText(field.type, value)}
          onPress={() => onChoose(value)}
        />
      ))}
    </Row>
  )
}
