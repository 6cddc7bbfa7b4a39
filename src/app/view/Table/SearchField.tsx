import X from 'lucide-react-native/icons/x'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'

import { t } from '/locales/translate'
import { IconButton } from '/ui/IconButton'
import { TextField } from '/ui/TextField'

const PAUSE_MS = 200
const MAX_LENGTH = 200

interface SearchFieldProps {
  search: string
  onSearch: (search: string) => void
}

/** Keeps the typing to itself until it pauses, so that no key waits for the table. */
export const SearchField = ({
  search,
  onSearch
}: SearchFieldProps): ReactElement => {
  const [pending, setPending] = useState<string | null>(null)
  const text = pending ?? search

  const submit = useEffectEvent(() => {
    onSearch(text)
    setPending(null)
  })
  useEffect(() => {
    if (pending === null) return
    const timer = setTimeout(() => submit(), pending ? PAUSE_MS : 0)
    return () => clearTimeout(timer)
  }, [pending])

  return (
    <TextField
      label={t('table.search')}
      value={text}
      placeholder={t('table.searchHint')}
      onChangeText={setPending}
      maxLength={MAX_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            label={t('table.clearSearch')}
            onPress={() => setPending('')}
          />
        )
      }
    />
  )
}
