import type { NamedFile } from '/libs/files/types'

export interface Sharing {
  /**
   * Offers a copy of the file through the share sheet, or as a download in the browser, so the
   * caller may delete its own at once. False if the user closed the sheet.
   */
  file: (file: NamedFile) => Promise<boolean>
}
