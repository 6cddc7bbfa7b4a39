import type { NamedFile } from '/libs/files/types'

export interface IncomingFilesListener {
  /** The files are in staging. Those that came together, as a Shapefile's parts do, stay together. */
  onFiles: (files: NamedFile[]) => void
  onError: (error: unknown) => void
  /** Files are being dragged over the window, or no longer are. */
  onHover?: (isHovering: boolean) => void
}

export interface IncomingFiles {
  /**
   * Files dropped on the window, or opened with or shared to the app, the one that launched it
   * included. Meant for one listener. Gives the function that stops listening.
   */
  listen: (listener: IncomingFilesListener) => () => void
}
