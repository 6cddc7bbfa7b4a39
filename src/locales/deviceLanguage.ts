import { type Locale, setDefaultOptions } from 'date-fns'
import i18next from 'i18next'
import { findBestLanguageTag } from 'react-native-localize'

/** English is always at hand, as it stands in for any text that a translation lacks. */
const TRANSLATIONS: Record<string, () => Promise<[object, Locale]>> = {
  fr: () =>
    Promise.all([
      import('./fr').then(({ fr }) => fr),
      import('date-fns/locale/fr').then(({ fr }) => fr)
    ]),
  es: () =>
    Promise.all([
      import('./es').then(({ es }) => es),
      import('date-fns/locale/es').then(({ es }) => es)
    ])
}

/** Switches to the first of the device's languages that the app speaks, and loads that one alone. */
export const followDeviceLanguage = async (): Promise<string> => {
  const language =
    findBestLanguageTag(['en', ...Object.keys(TRANSLATIONS)])?.languageTag ??
    'en'
  const load = TRANSLATIONS[language]
  if (load) {
    const [text, locale] = await load()
    i18next.addResourceBundle(language, 'translation', text)
    setDefaultOptions({ locale })
    await i18next.changeLanguage(language)
  }
  return language
}
