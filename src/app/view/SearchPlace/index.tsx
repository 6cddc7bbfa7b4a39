import MapPin from 'lucide-react-native/icons/map-pin'
import Search from 'lucide-react-native/icons/search'
import type { ReactElement } from 'react'

import { useSettings } from '/app/view/data'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Progress } from '/ui/Progress'
import { Stack } from '/ui/Stack'
import { TextField } from '/ui/TextField'

import { useSearchPlace } from './useSearchPlace'

export const SearchPlaceTab = (): ReactElement => {
  const { query, setQuery, places, task, search, show } = useSearchPlace()
  const hasGeocoder = useSettings().geocoderUrl.trim() !== ''
  const toSettings = (
    <Button
      variant="text"
      label={t('services.geocoder.openSettings')}
      onPress={() => openScreen('settings', {})}
    />
  )

  if (!hasGeocoder)
    return <Notice message={t('services.geocoder.none')}>{toSettings}</Notice>
  return (
    <Stack>
      <TextField
        label={t('services.geocoder.query')}
        enterKeyHint="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={search}
      />
      {task.running ? (
        <Progress
          label={t('services.geocoder.searching')}
          onCancel={task.cancel}
        />
      ) : (
        <Button
          icon={Search}
          label={t('common.search')}
          disabled={!query.trim()}
          onPress={search}
        />
      )}
      {task.error && (
        <Notice tone="error" message={task.error}>
          {toSettings}
        </Notice>
      )}
      {places?.length === 0 && (
        <Notice message={t('services.geocoder.noPlaces')} />
      )}
      {!!places?.length && (
        <List>
          {places.map((place, index) => (
            <ListItem
              key={index}
              icon={MapPin}
              title={place.name}
              onPress={() => show(place)}
            />
          ))}
        </List>
      )}
    </Stack>
  )
}
