import type { ReactElement } from 'react'

import type { Crs, LonLat } from '/geo/types'
import { t } from '/locales/translate'
import { Dialog } from '/ui/Dialog'
import { List, ListItem } from '/ui/List'
import { Progress } from '/ui/Progress'
import { Text } from '/ui/Text'
import { TextField } from '/ui/TextField'

import { useCrsSearch } from './useCrsSearch'

interface CrsDialogProps {
  chosenCode?: string | null
  /** The systems made for this place come first. */
  near?: LonLat
  onChoose: (crs: Crs) => void
  onClose: () => void
}

export const CrsDialog = ({
  chosenCode,
  near,
  onChoose,
  onClose
}: CrsDialogProps): ReactElement => {
  const { text, setText, entries, choose } = useCrsSearch(near, onChoose)

  return (
    <Dialog title={t('files.crs.label')} onClose={onClose}>
      <TextField
        label={t('files.crs.search')}
        hint={t('files.crs.searchHint')}
        value={text}
        onChangeText={setText}
        autoCorrect={false}
        autoCapitalize="none"
      />
      {!entries && <Progress />}
      {entries?.length === 0 && (
        <Text color="textSecondary">{t('files.crs.noMatch')}</Text>
      )}
      {!!entries?.length && (
        <List>
          {entries.map(({ code, name }) => (
            <ListItem
              key={code}
              title={name}
              subtitle={code}
              selected={code === chosenCode}
              onPress={() => choose(code)}
            />
          ))}
        </List>
      )}
    </Dialog>
  )
}
