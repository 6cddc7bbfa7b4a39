import type { NamedFile } from '/libs/files/types'

export interface FilePicker {
  /**
   * Puts the chosen files in staging, and is empty if the user backs out. Any kind of file can
   * be chosen, since systems know few GIS types. In the browser, call it straight from a press.
   */
  pick: (options?: {
    /** True unless set. */
    multiple?: boolean
    /** The choice is made and the copy begins, which takes a while for a large file. */
    onChosen?: () => void
  }) => Promise<NamedFile[]>
  /** The same for all the files of a folder, named by their paths. Null on Android, where a chosen folder cannot be listed. */
  pickFolder:
    ((options: { onChosen: () => void }) => Promise<NamedFile[]>) | null
}
