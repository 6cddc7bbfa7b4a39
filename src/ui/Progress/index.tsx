import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { useStyles, useTheme } from '/app/theme'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

import { makeStyles } from './styles'

interface ProgressProps {
  label?: string
  /** From 0 to 1; null while it is unknown. */
  fraction?: number | null
  onCancel?: () => void
}

export const Progress = ({
  label = t('common.loading'),
  fraction = null,
  onCancel
}: ProgressProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  const percent = Math.round((fraction ?? 0) * 100)

  return (
    <Row gap="m">
      {fraction === null && (
        <ActivityIndicator aria-label={label} color={colors.primary} />
      )}
      <Stack grow gap="s">
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
        {fraction !== null && (
          <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
      </Stack>
      {onCancel && (
        <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      )}
    </Row>
  )
}
