import type { NamedFile } from '/libs/files/types'

/**
 * Photos arrive in staging at full size, with their EXIF data, whose orientation `Image` obeys.
 * From the iOS camera the orientation is all that is kept.
 * In the browser, call `take` and `pick` straight from a press.
 */
export interface Photos {
  /**
   * Null if the user backs out. Throws `device.cameraDenied` or `device.cameraUnavailable`.
   * The system may end the app while the camera is open, so store any draft first.
   */
  take: () => Promise<NamedFile | null>
  /** From the gallery; empty if the user backs out. */
  pick: (limit: number) => Promise<NamedFile[]>
  /** A download in the browser. */
  saveToGallery: (photo: NamedFile) => Promise<void>
  /** For a small `Image` with `resizeMethod="resize"`. */
  thumbnailUri: (path: string) => Promise<string>
}
