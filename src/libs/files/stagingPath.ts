import { v4 as uuid } from 'uuid'

import { STAGING_FOLDER } from '/libs/files/paths'

/** A fresh place for a file or a folder. A name may be another app's text, so only its extension is used. */
export const stagingPath = (name = ''): string =>
  `${STAGING_FOLDER}/${uuid()}${/\.[a-z0-9]{1,12}$/i.exec(name)?.[0] ?? ''}`
