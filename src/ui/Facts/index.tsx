import type { ReactElement } from 'react'

import { useHasLargeText } from '/app/theme'
import { clipboard } from '/libs/clipboard'
import { t } from '/locales/translate'
import { List } from '/ui/List'
import { Text } from '/ui/Text'
import { toast, toastError } from '/ui/Toast'
import { Touchable } from '/ui/Touchable'
import { useFirstThenAll } from '/ui/useFirstThenAll'

import { styles } from './styles'

export interface Fact {
  label: string
  /** Null where there is none, which is not the same as empty text. */
  value: string | null
}

/** Laying out more would stall the screen. Copying still takes the whole value. */
const LONGEST_SHOWN = 2000

/** A line never breaks between a coordinate and its hemisphere. */
const shown = (value: string): string =>
  value.length > LONGEST_SHOWN
    ? `${value.slice(0, LONGEST_SHOWN)}…`
    : value.replace(/([°″]) ([NSEW])\b/g, '$1\u00a0$2')

const copy = ({ label, value }: Fact): void =>
  void clipboard
    .copy(value ?? '')
    .then(() => toast(t('common.copied', { label })), toastError)

/** Named values to read. A tap copies one. */
export const Facts = ({ facts }: { facts: Fact[] }): ReactElement => {
  const isStacked = useHasLargeText()
  return (
    <List>
      {useFirstThenAll(facts).map((fact, index) => (
        <Touchable
          key={index}
          accessibilityHint={t('common.tapToCopy')}
          disabled={!fact.value}
          onPress={() => copy(fact)}
          style={[styles.fact, isStacked && styles.stacked]}
        >
          <Text
            variant="small"
            color="textSecondary"
            style={!isStacked && styles.label}
          >
            {fact.label}
          </Text>
          <Text
            color={fact.value === null ? 'textSecondary' : 'text'}
            style={!isStacked && styles.value}
          >
            {fact.value === null ? '—' : shown(fact.value)}
          </Text>
        </Touchable>
      ))}
    </List>
  )
}
