import { type ReactElement, type ReactNode, useState } from 'react'

import { t } from '/locales/translate'
import { Dialog } from '/ui/Dialog'
import { List, ListItem } from '/ui/List'
import { Text } from '/ui/Text'
import { TextField } from '/ui/TextField'

export interface Option<Value> {
  value: Value
  label: string
  detail?: string
  /** A swatch or other preview. */
  leading?: ReactNode
}

interface OptionsDialogProps<Value> {
  title: string
  options: readonly Option<Value>[]
  isChosen: (value: Value) => boolean
  onChoose: (value: Value) => void
  onClose: () => void
  actions?: ReactNode
}

const SEARCH_FROM = 12
const MOST_SHOWN = 100

export const OptionsDialog = <Value,>({
  options,
  isChosen,
  onChoose,
  ...dialog
}: OptionsDialogProps<Value>): ReactElement => {
  const [search, setSearch] = useState('')
  const wanted = search.trim().toLowerCase()
  const matches = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(wanted)
  )

  return (
    <Dialog {...dialog}>
      {options.length >= SEARCH_FROM && (
        <TextField
          label={t('common.search')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      )}
      {matches.length === 0 ? (
        <Text color="textSecondary">{t('common.noMatches')}</Text>
      ) : (
        <List>
          {matches
            .slice(0, MOST_SHOWN)
            .map(({ value, label, detail, leading }, index) => (
              <ListItem
                key={index}
                title={label}
                subtitle={detail}
                leading={leading}
                selected={isChosen(value)}
                onPress={() => onChoose(value)}
              />
            ))}
        </List>
      )}
      {matches.length > MOST_SHOWN && (
        <Text variant="small" color="textSecondary">
          {t('common.moreMatches', { count: matches.length - MOST_SHOWN })}
        </Text>
      )}
    </Dialog>
  )
}
