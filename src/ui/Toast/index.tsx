import type { ReactElement } from 'react'
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { useStyles, useTheme } from '/app/theme'
import { errorText } from '/locales/translate'
import { Button } from '/ui/Button'
import { Icon } from '/ui/Icon'
import { SLOW_MS } from '/ui/Progress/slow'
import { Text } from '/ui/Text'
import { type Tone, TONES } from '/ui/tones'

import { makeStyles } from './styles'

interface ToastContent {
  message: string
  tone?: Tone
  isBusy?: boolean
  action?: { label: string; onPress: () => void }
}

const ToastCard = ({
  message,
  tone = 'success',
  isBusy,
  action
}: ToastContent): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()
  return (
    <View role="status" style={[styles.toast, !action && styles.passive]}>
      {isBusy ? (
        <ActivityIndicator aria-label={message} color={colors.primary} />
      ) : (
        <Icon glyph={TONES[tone].glyph} color={TONES[tone].ink} size={20} />
      )}
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            Toast.hide()
            action.onPress()
          }}
        />
      )}
    </View>
  )
}

const config: ToastConfig = {
  // The library starts with an unseen toast of this type, which Tab would stop at.
  success: () => null,
  card: ({ props, isVisible }) =>
    isVisible && <ToastCard {...(props as ToastContent)} />
}

/** A brief notice. An error that the user must act on belongs in a `Notice`. */
export const toast = (
  message: string,
  options: Omit<ToastContent, 'message'> = {}
): void => {
  // Phones do not speak a `status` by themselves.
  AccessibilityInfo.announceForAccessibility(message)
  Toast.show({
    type: 'card',
    autoHide: !options.isBusy,
    visibilityTime: options.action || options.tone === 'error' ? 6000 : 2500,
    props: { message, ...options }
  })
}

/** Shows that slow work is going on, for as long as it does. */
export const toastWhile = <Result,>(
  message: string,
  work: Promise<Result>
): Promise<Result> => {
  let isShown = false
  const timer = setTimeout(() => {
    isShown = true
    toast(message, { isBusy: true })
  }, SLOW_MS)
  return work.finally(() => {
    clearTimeout(timer)
    if (isShown) Toast.hide()
  })
}

export const dismissToast = (): void => Toast.hide()

export const toastError = (error: unknown): void =>
  toast(errorText(error), { tone: 'error' })

export const ToastOutlet = (): ReactElement => (
  <Toast
    config={config}
    topOffset={useSafeAreaInsets().top + 64}
    swipeable={false}
  />
)
