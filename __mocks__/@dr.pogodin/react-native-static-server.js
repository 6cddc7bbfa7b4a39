// The library's own JavaScript, with the system's lighttpd in the place of the one it bundles.
const { spawn } = require('node:child_process')
const { once } = require('node:events')
const net = require('node:net')

const { NativeModules } = require('react-native')

const { phone } = require('/tests/phone')

let lighttpd

const stop = async () => {
  if (!lighttpd?.kill()) return
  await once(lighttpd, 'exit')
}

const start = (_id, configFile) =>
  new Promise((resolve, reject) => {
    const config = require('node:fs').readFileSync(configFile, 'utf8')
    // It logs to syslog otherwise, and its log is what tells that it listens.
    lighttpd = spawn('lighttpd', ['-D', '-f', '-'], {
      env: { PATH: `${process.env.PATH}:/usr/sbin` }
    })
    lighttpd.stdin.end(config.replace(/server.errorlog-use-syslog.*/, ''))
    phone.onPowerOff(stop)
    let log = ''
    lighttpd.stderr.on('data', text => {
      log += text
      if (log.includes('server started')) resolve()
    })
    lighttpd.on('error', reject)
    lighttpd.on('exit', () => reject(new Error(log)))
  })

const getOpenPort = async hostname => {
  const probe = net.createServer().listen(0, hostname)
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}

NativeModules.ReactNativeStaticServer = {
  start,
  stop,
  getOpenPort,
  getConstants: () => ({}),
  onServerEvent: () => undefined
}

module.exports = jest.requireActual('@dr.pogodin/react-native-static-server')
