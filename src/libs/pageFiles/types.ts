/** The files that the app ships for an exported page. */
export interface PageFiles {
  /** Copies the empty page, or the basemap's archive, to a path of the file store. */
  copy: (file: 'page' | 'basemap', toPath: string) => Promise<void>
}
