// Real files in a temporary folder, refusing what either phone refuses.
const crypto = require('node:crypto')
const fs = require('node:fs')
const path = require('node:path')

const { phone } = require('/tests/phone')

const local = file => file.replace(/^file:\/\//, '')
const encodingOf = options =>
  (typeof options === 'string' ? options : options?.encoding) ?? 'utf8'

const describe = file => {
  const stats = fs.statSync(local(file))
  return {
    name: path.basename(file),
    path: local(file),
    size: stats.size,
    mtime: stats.mtime,
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory()
  }
}

const withFile = (file, flags, work) => {
  const descriptor = fs.openSync(local(file), flags)
  try {
    return work(descriptor)
  } finally {
    fs.closeSync(descriptor)
  }
}

const vacant = file => {
  if (fs.existsSync(local(file))) throw new Error(`EEXIST: ${file}`)
  return local(file)
}

const calls = {
  exists: file => fs.existsSync(local(file)),
  stat: describe,
  mkdir: folder => void fs.mkdirSync(local(folder), { recursive: true }),
  readDir: folder =>
    Array.from(fs.readdirSync(local(folder)), name =>
      describe(path.join(folder, name))
    ),
  readFile: (file, options) =>
    fs.readFileSync(local(file), encodingOf(options)),
  read: (file, length, position, options) =>
    withFile(file, 'r', descriptor => {
      const bytes = Buffer.alloc(length)
      const count = fs.readSync(descriptor, bytes, 0, length, position)
      if (count === 0) throw new Error(`Read past the end of ${file}`)
      return bytes.toString(encodingOf(options), 0, count)
    }),
  writeFile: (file, text, options) =>
    fs.writeFileSync(local(file), text, encodingOf(options)),
  appendFile: (file, text, options) =>
    fs.appendFileSync(local(file), text, encodingOf(options)),
  write: (file, text, position, options) =>
    withFile(file, 'r+', descriptor => {
      fs.writeSync(descriptor, text, position, encodingOf(options))
    }),
  copyFile: (file, target) => fs.copyFileSync(local(file), vacant(target)),
  moveFile: (file, target) => fs.renameSync(local(file), vacant(target)),
  unlink: file => fs.rmSync(local(file), { recursive: true }),
  hash: (file, algorithm) =>
    crypto
      .createHash(algorithm)
      .update(fs.readFileSync(local(file)))
      .digest('hex'),
  getFSInfo: () => ({ freeSpace: 2 ** 35, totalSpace: 2 ** 36 }),
  copyFileAssets: (asset, target) =>
    fs.cpSync(path.join(phone.folder('bundle'), asset), local(target), {
      recursive: true,
      dereference: true
    })
}

module.exports = {
  __esModule: true,
  DocumentDirectoryPath: phone.folder('documents'),
  CachesDirectoryPath: phone.folder('caches'),
  TemporaryDirectoryPath: phone.folder('temporary'),
  MainBundlePath: phone.folder('bundle'),
  // Each is a jest.fn, so that a test can make one call fail.
  ...Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      jest.fn(async (...parameters) => call(...parameters))
    ])
  )
}
