import type { ReactElement } from 'react'

import { t } from '/locales/translate'
import { TextField } from '/ui/TextField'

interface ChoicesFieldProps {
  text: string
  error?: string
  onChange: (text: string) => void
}

export const ChoicesField = ({
  text,
  error,
  onChange
}: ChoicesFieldProps): ReactElement => (
  <TextField
    multiline
    autoCorrect={false}
    label={t('collecting.designer.choices')}
    hint={t('collecting.designer.choicesHint')}
    value={text}
    error={error}
    onChangeText={onChange}
  />
)
