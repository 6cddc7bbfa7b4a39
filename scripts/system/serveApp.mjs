import { preview } from 'vite'

import { projectRoot } from './commands.mjs'

/** Serves the built app on loopback. Port 0 takes any free one. */
export const serveApp = async port => {
  const server = await preview({
    configFile: `${projectRoot}/vite.config.mjs`,
    root: `${projectRoot}/web`,
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port, strictPort: true }
  })
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    close: () => server.close()
  }
}
