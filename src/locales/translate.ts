import i18next from 'i18next'

import { type Message, UserError } from '/errors/UserError'
import { en } from '/locales/en'

void i18next.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Users' text is shown in React Native text, which needs no HTML escapes.
  interpolation: { escapeValue: false }
})

export const { t } = i18next

export const messageText = ({ key, values }: Message): string =>
  t(key, { replace: values, count: Number(values?.count ?? 0) })

export const errorText = (error: unknown): string =>
  error instanceof UserError
    ? messageText(error)
    : t('common.unexpectedError', {
        reason: error instanceof Error ? error.message : String(error)
      })

/** For numbers and dates, which follow the device even where its language has no translation. */
export const deviceLocale = new Intl.NumberFormat().resolvedOptions().locale
