import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import { bodyOf } from '/app/domain/sources/services/serverFaults'
import { parseJson } from '/geo/files/parseJson'
import { utf8Text } from '/geo/files/utf8Text'
import { http } from '/libs/http'

/** Null if the answer is not a JSON object. */
export const fetchJson = async (
  address: string,
  { secret, signal }: UrlRequest
): Promise<Record<string, unknown> | null> =>
  parseJson(utf8Text(bodyOf(await http.get(address, { secret, signal }))))
