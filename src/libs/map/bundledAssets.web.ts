/// <reference types="vite/client" />
const assetUrls = import.meta.glob<string>('../../assets/map/**/*', {
  query: '?url&no-inline',
  import: 'default',
  eager: true
})

/** A file of `assets/map`, from the app's own origin. One that is not bundled reads as empty. */
export const readAsset = async (name: string): Promise<Response> => {
  const url = assetUrls[`../../assets/map/${name}`]
  return url ? fetch(url) : new Response()
}
