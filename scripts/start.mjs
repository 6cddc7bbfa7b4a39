import { run } from './system/commands.mjs'
import { ensureNodeModules } from './system/install.mjs'

// The browser keeps data by origin, so moving to another port would hide the user's projects.
const port = Number(process.env.PORT || 4326)

ensureNodeModules()
run('npx', ['vite', 'build', '--logLevel', 'warn'])

const { serveApp } = await import('./system/serveApp.mjs')
try {
  const { url } = await serveApp(port)
  console.log(`GIS Map is running at ${url}`)
} catch (error) {
  console.error(
    `Cannot serve on port ${port}: ${error.message}. Free it, or set PORT to another.`
  )
  process.exit(1)
}
