import { v4 as uuid } from 'uuid'

import { STAGING_FOLDER } from '/libs/files/paths'

/** A fresh place for a file from outside. Its name is another app's text, so only the extension is used. */
export const stagingPath = (name: string): string =>
  `${STAGING_FOLDER}/${uuid()}${/\.[a-z0-9]{1,12}$/i.exec(name)?.[0] ?? ''}`
