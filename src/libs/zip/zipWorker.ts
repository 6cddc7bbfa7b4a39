import {
  BlobReader,
  configure,
  type Entry,
  ZipReader,
  ZipWriter
} from '@zip.js/zip.js'
import { WorkerMessenger } from 'post-me'

import { eachInLanes } from '/libs/async/eachInLanes'
import { writeBlob } from '/libs/files/webFiles'
import { serve } from '/workers/calls'

import type { ZipEntry } from './types'

type Report = (fraction: number) => void

configure({ useWebWorkers: false })

const readEntries = (archive: Blob): Promise<Entry[]> =>
  new ZipReader(new BlobReader(archive)).getEntries()

const writeStream = async (
  path: string,
  fill: (stream: WritableStream<Uint8Array>) => Promise<unknown>
): Promise<void> => {
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>()
  await Promise.all([writeBlob(path, readable), fill(writable)])
}

const zipMethods = {
  list: async (archive: Blob): Promise<ZipEntry[]> =>
    (await readEntries(archive)).map(entry => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      isDirectory: entry.directory,
      isEncrypted: entry.encrypted
    })),

  pack: (
    contents: [name: string, file: Blob][],
    zipPath: string,
    report: Report
  ): Promise<void> =>
    writeStream(zipPath, async stream => {
      const archive = new ZipWriter(stream)
      for (const [index, [name, file]] of contents.entries()) {
        await archive.add(name, new BlobReader(file), {
          level: /\.(jpe?g|png|webp|pmtiles)$/i.test(name) ? 0 : undefined,
          onprogress: (done, total) =>
            report((index + done / total) / contents.length)
        })
      }
      await archive.close()
    }),

  unpack: async (
    archive: Blob,
    folder: string,
    report: Report
  ): Promise<void> => {
    const entries = (await readEntries(archive)).filter(
      entry => !entry.directory
    )
    let bytesRead = 0
    await eachInLanes(entries, {}, entry => {
      let counted = 0
      return writeStream(`${folder}/${entry.filename}`, stream =>
        entry.getData(stream, {
          checkSignature: true,
          onprogress: done => {
            bytesRead += done - counted
            counted = done
            report(Math.min(1, bytesRead / archive.size))
          }
        })
      )
    })
    report(1)
  }
}

export type ZipMethods = typeof zipMethods

serve(new WorkerMessenger({ worker: self as unknown as Worker }), zipMethods)
