export interface Texts {
  [key: string]: string | Texts
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

const flatten = (texts: Texts, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`)
  )

const placeholders = (text: string): string =>
  [...new Set(text.replaceAll(' ', '').match(/\{\{.*?\}\}|\$t\(.*?\)/g))]
    .sort()
    .join(' ')

/** The English texts that each key of the translation may follow. */
const wantedKeys = (
  english: Map<string, string>,
  language: string
): Map<string, string[]> => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
  return new Map(
    [...english].flatMap(([key, text]): [string, string[]][] => {
      const stem = key.replace(PLURAL_SUFFIX, '')
      const plural = english.get(`${stem}_other`)
      if (stem === key || plural === undefined || key.endsWith('_zero'))
        return [[key, [text]]]
      return pluralCategories.map(category => [
        `${stem}_${category}`,
        [english.get(`${stem}_${category}`) ?? plural, plural]
      ])
    })
  )
}

/** What keeps a translation from matching the English: keys, placeholders and the language's plural forms. */
export const compareTexts = (
  english: Texts,
  translation: Texts,
  language: string
): string[] => {
  const wanted = wantedKeys(new Map(flatten(english)), language)
  const given = new Map(flatten(translation))
  const faults = [...wanted].flatMap(([key, sources]) => {
    const text = given.get(key)
    if (!text?.trim()) return `${key} is missing`
    const allowed = sources.map(placeholders)
    return allowed.includes(placeholders(text))
      ? []
      : `${key} has the placeholders [${placeholders(text)}], not [${allowed[0]}]`
  })
  const strays = [...given.keys()].filter(key => !wanted.has(key))
  return [...faults, ...strays.map(key => `${key} is not in the English`)]
}
