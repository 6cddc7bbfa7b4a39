import type { ReactElement } from 'react'

import {
  type LayerMatches,
  MOST_MATCHES
} from '/app/domain/finding/services/searchLayer'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { LayerSwatch } from '/app/view/Legend/LayerSwatch'
import { t } from '/locales/translate'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { Text } from '/ui/Text'

interface LayerResultsProps extends LayerMatches {
  layer: FeatureLayer
  onPress: (featureId: number) => void
}

export const LayerResults = ({
  layer,
  matches,
  hasMore,
  onPress
}: LayerResultsProps): ReactElement => (
  <Section title={layer.name}>
    <List>
      {matches.map(({ featureId, title, field }) => (
        <ListItem
          key={featureId}
          title={title}
          subtitle={field ? t('find.matchedField', field) : undefined}
          leading={<LayerSwatch layer={layer} />}
          onPress={() => onPress(featureId)}
        />
      ))}
    </List>
    {hasMore && (
      <Text variant="small" color="textSecondary">
        {t('find.more', { count: MOST_MATCHES })}
      </Text>
    )}
  </Section>
)
