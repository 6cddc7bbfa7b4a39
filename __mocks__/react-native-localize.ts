import { device } from '/tests/device'

export const findBestLanguageTag = (offered: string[]) => {
  const languageTag = device.languages.find(tag => offered.includes(tag))
  return languageTag && { languageTag, isRTL: false }
}
