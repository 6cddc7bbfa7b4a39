import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import { errorText, t } from '/locales/translate'

import { checkAddress, isTemplate } from './address'
import { isHeaderName, isHeaderValue, secretFor } from './secretHeaders'
import type { UrlTypeId } from './urlTypes'

export interface UrlForm {
  address: string
  type: UrlTypeId
  /** These two replace what the source says, unless they are blank. */
  name: string
  attribution: string
  headerName: string
  headerValue: string
  maxZoom: number | null
  isBasemap: boolean
}

export type UrlFormErrors = Partial<Record<keyof UrlForm, string>>

export const EMPTY_URL_FORM: UrlForm = {
  address: '',
  type: 'xyz',
  name: '',
  attribution: '',
  headerName: '',
  headerValue: '',
  maxZoom: null,
  isBasemap: false
}

/** Any other kind of address says for itself how deep its tiles go. */
export const takesMaxZoom = (form: UrlForm): boolean => isTemplate(form.address)

export const checkUrlForm = (
  form: UrlForm
):
  | Pick<UrlRequest, 'address' | 'secret' | 'maxZoom'>
  | { errors: UrlFormErrors } => {
  let address: string
  try {
    address = checkAddress(form.address)
  } catch (error) {
    return { errors: { address: errorText(error) } }
  }
  const maxZoom = form.maxZoom === null ? undefined : Math.round(form.maxZoom)
  const [name, value] = [
    form.headerName.trim().replace(/:$/, ''),
    form.headerValue.trim()
  ]
  if (!name && !value) return { address, secret: null, maxZoom }
  if (!isHeaderName(name))
    return { errors: { headerName: t('offline.url.invalidHeaderName') } }
  if (!isHeaderValue(value))
    return { errors: { headerValue: t('offline.url.invalidHeaderValue') } }
  return { address, secret: secretFor(address, name, value), maxZoom }
}
