import { serveApp } from '../../scripts/system/serveApp.mjs'

export default async () => {
  const { url, close } = await serveApp(0)
  process.env.APP_URL = url
  return close
}
