// WebKitGTK has no synchronous file handles, which Safari has. These stand in for them in each
// worker: a file is held in memory, and written out before the worker says or does anything more.
{
  const { prototype } = FileSystemFileHandle
  const { getFile } = prototype
  const unwritten = new Set()
  let writing = Promise.resolve()

  const writeAll = () => {
    const writes = [...unwritten].map(take => take())
    unwritten.clear()
    return (writing = writing.then(() => Promise.all(writes.map(go => go()))))
  }

  prototype.createSyncAccessHandle = async function () {
    await writeAll()
    let bytes = new Uint8Array(await (await getFile.call(this)).arrayBuffer())
    let size = bytes.length
    const take = () => {
      const content = bytes.slice(0, size)
      return async () => {
        // The file may have been deleted since.
        const target = await this.createWritable().catch(() => null)
        await target?.write(content)
        await target?.close()
      }
    }
    const resize = wanted => {
      if (wanted > bytes.length) {
        const old = bytes
        bytes = new Uint8Array(wanted * 2)
        bytes.set(old)
      }
      bytes.fill(0, wanted, size)
      size = wanted
      unwritten.add(take)
    }
    const view = data =>
      new Uint8Array(data.buffer, data.byteOffset, data.byteLength)
    return {
      read: (into, { at }) => {
        const part = bytes.subarray(at, Math.min(size, at + into.byteLength))
        view(into).set(part)
        return part.length
      },
      write: (data, { at }) => {
        resize(Math.max(size, at + data.byteLength))
        bytes.set(view(data), at)
        return data.byteLength
      },
      truncate: resize,
      getSize: () => size,
      flush: () => undefined,
      close: () => undefined
    }
  }

  const afterWriting = (owner, name) => {
    const original = owner[name]
    owner[name] = function (...args) {
      return writeAll().then(() => original.apply(this, args))
    }
  }
  afterWriting(prototype, 'getFile')
  afterWriting(prototype, 'move')
  afterWriting(FileSystemDirectoryHandle.prototype, 'removeEntry')
  afterWriting(self, 'postMessage')
}
