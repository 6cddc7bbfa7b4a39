import { UserError } from '/errors/UserError'
import { percentDecoded } from '/geo/files/percentDecoded'
import { errorText } from '/locales/translate'

/** Browsers copy a template's braces escaped. */
export const withBraces = (text: string): string =>
  text.trim().replace(/%7B/gi, '{').replace(/%7D/gi, '}')

export const isTemplate = (text: string): boolean =>
  /{z}/i.test(withBraces(text))

/**
 * Brings the usual spellings of a template to one. Subdomains serve the same tiles, so the first
 * stands for all, and the source keeps a single origin.
 */
const normalTemplate = (text: string): string =>
  withBraces(text)
    .replace(/{(z|x|-?y)}/gi, placeholder => placeholder.toLowerCase())
    .replace(/{s}/g, 'a')
    .replace(/{(?:switch:(\w+)[\w,]*|(\w)-\w)}/g, '$1$2')
    .replace(/{(r|ratio)}/g, '')

const parseUrl = (text: string): URL | null => {
  try {
    return new URL(text)
  } catch {
    return null
  }
}

export const checkAddress = (text: string): string => {
  const address = normalTemplate(text).replace(/^pmtiles:\/\//, '')
  const url = /^https?:\/\//i.test(address) ? parseUrl(address) : null
  if (!url || url.host.includes('{'))
    throw new UserError('offline.url.invalidAddress')
  // It would be stored in the project, and travel with it.
  if (url.username || url.password)
    throw new UserError('offline.url.passwordInAddress')
  return address
}

/** Resolves a server's own relative link, leaving its placeholders as they are. */
export const resolveTemplate = (link: string, base: string): string =>
  checkAddress(new URL(normalTemplate(link), base).href)

/** The address's host, as the name of a source that gives none. */
export const hostOf = (address: string): string =>
  parseUrl(address)?.host ?? address

export const isLoopback = (address: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(parseUrl(address)?.hostname ?? '')

/** For a server that gets credentials or the user's data. Plain HTTP may only stay on this device. */
export const checkPrivateAddress = (text: string): string => {
  const address = checkAddress(text)
  if (/^http:/i.test(address) && !isLoopback(address))
    throw new UserError('services.needsHttps')
  return address
}

export const privateAddressProblem = (text: string): string | undefined => {
  try {
    return void checkPrivateAddress(text)
  } catch (error) {
    return errorText(error)
  }
}

/** Adds parameters in place of those that match `replaced`. A server's own stay, such as MapServer's `map`. */
export const withParameters = (
  address: string,
  parameters: Record<string, string | number | boolean>,
  replaced?: RegExp
): string => {
  const { origin, pathname, search } = new URL(address)
  const kept = search
    .slice(1)
    .split('&')
    .filter(pair => pair && !replaced?.test(pair))
  const added = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`
  )
  return `${origin}${pathname}?${[...kept, ...added].join('&')}`
}

/** The last part of the address's path, or else its host. */
export const fileNameIn = (address: string): string =>
  percentDecoded(
    new URL(address).pathname.split('/').filter(Boolean).at(-1) ??
      hostOf(address)
  )
