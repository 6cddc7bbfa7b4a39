// One file a key, on the test phone's disk.
const fs = require('node:fs')

const { phone } = require('/tests/phone')

const fileOf = key =>
  `${phone.folder('preferences')}/${encodeURIComponent(key)}`

const storage = {
  getItem: async key =>
    fs.existsSync(fileOf(key)) ? fs.readFileSync(fileOf(key), 'utf8') : null,
  setItem: async (key, value) => fs.writeFileSync(fileOf(key), value),
  removeItem: async key => fs.rmSync(fileOf(key), { force: true })
}

module.exports = { createAsyncStorage: () => storage }
