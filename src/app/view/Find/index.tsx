import MapPin from 'lucide-react-native/icons/map-pin'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'

import type { FindPanels } from '/app/view/routes/find'
import { formatCoordinates } from '/geo/coordinates'
import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Section } from '/ui/Section'
import { Sheet } from '/ui/Sheet'
import { Text } from '/ui/Text'
import { TextField } from '/ui/TextField'

import { LayerResults } from './LayerResults'
import { useFind } from './useFind'

export const FindPanel = ({
  text: initialText = ''
}: FindPanels['find']): ReactElement => {
  const { text, setText, layers, search, showFeature, showPlace, submit } =
    useFind(initialText)
  const { places, found, isDone, error } = search
  const isEmpty =
    isDone && places.length === 0 && Object.keys(found).length === 0

  return (
    <Sheet size="full" title={t('find.title')}>
      <TextField
        label={t('find.label')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        autoFocus={initialText === ''}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        trailing={
          text !== '' && (
            <IconButton
              icon={X}
              label={t('common.clear')}
              onPress={() => setText('')}
            />
          )
        }
      />
      {error && <Notice tone="error" message={error} />}
      {places.length > 0 && (
        <Section title={t('find.coordinates.label')}>
          <List>
            {places.map(place => (
              <ListItem
                key={place.join()}
                icon={MapPin}
                title={formatCoordinates(place, 'decimal')}
                onPress={() => showPlace(place)}
              />
            ))}
          </List>
        </Section>
      )}
      {layers.map(layer => {
        const matches = found[layer.id]
        return (
          matches && (
            <LayerResults
              key={layer.id}
              layer={layer}
              {...matches}
              onPress={id => showFeature(layer.id, id)}
            />
          )
        )
      })}
      {!isDone && <Progress label={t('find.searching')} />}
      {isEmpty && (
        <Text role="status" variant="small" color="textSecondary">
          {t(search.text ? 'find.nothing' : 'find.help')}
        </Text>
      )}
    </Sheet>
  )
}
