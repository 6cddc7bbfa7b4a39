// Compares each translation with the English. Arguments narrow it: `npm run check:locales -- fr table`.
import { compareTexts, type Texts } from '../../src/locales/compareTexts'
import { en } from '../../src/locales/en'
import { es } from '../../src/locales/es'
import { fr } from '../../src/locales/fr'

const english: Record<string, Texts> = en
const translations: Record<string, Record<string, Texts>> = { fr, es }
const named = process.argv.slice(2)

const chosen = (names: string[]): string[] =>
  names.some(name => named.includes(name))
    ? names.filter(name => named.includes(name))
    : names

const faults = chosen(Object.keys(translations)).flatMap(language =>
  chosen(Object.keys(english)).flatMap(area =>
    compareTexts(
      english[area] ?? {},
      translations[language]?.[area] ?? {},
      language
    ).map(fault => `${language}/${area}.json: ${fault}`)
  )
)

if (faults.length > 0) {
  console.error(faults.join('\n'))
  process.exitCode = 1
} else console.log('The translations match the English.')
