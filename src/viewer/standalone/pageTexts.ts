import { page } from '/locales/en/stories.json'

export const pageTexts = page
