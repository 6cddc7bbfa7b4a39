import { bytesOf, type Contract, outcomeOf, textOf } from './contract'

export const filesContract: Contract = {
  'reads back what was written, whole or in ranges': {
    observe: async ({ files }, folder) => {
      const path = `${folder}/new/Forêt #1.txt`
      await files.write(path, bytesOf('a longer first version'))
      await files.write(path, bytesOf('abcdef'))
      return [
        textOf(await files.read(path)),
        textOf(await files.read(path, { offset: 4, length: 10 })),
        textOf(await files.read(path, { offset: 6, length: 1 })),
        await files.hash(path)
      ]
    },
    expected: [
      'abcdef',
      'ef',
      '',
      'bef57ec7f53a6d40beb640a780a639c83bc29ac8a9816f1fc6c5c6dcd93c4721'
    ]
  },
  'keeps every byte of an empty and of a large file': {
    observe: async ({ files }, folder) => {
      const large = new Uint8Array(2_000_003).map((_, index) => index % 251)
      await files.write(`${folder}/large`, large)
      await files.write(`${folder}/empty`, new Uint8Array())
      const read = await files.read(`${folder}/large`)
      return [
        read.length,
        read.every((byte, index) => byte === index % 251),
        (await files.read(`${folder}/empty`)).length,
        await files.size(folder)
      ]
    },
    expected: [2_000_003, true, 0, 2_000_003]
  },
  'treats what is missing as nothing, except when it must be read': {
    observe: async ({ files }, folder) => [
      await files.size(`${folder}/none`),
      await files.list(`${folder}/none`),
      await outcomeOf(files.remove(`${folder}/none`)),
      await outcomeOf(files.read(`${folder}/none`))
    ],
    expected: [null, [], 'done', 'failed']
  },
  'moves over a file, and spares it when the source is missing': {
    observe: async ({ files }, folder) => {
      await files.write(`${folder}/a`, bytesOf('new'))
      await files.write(`${folder}/b`, bytesOf('old'))
      await files.move(`${folder}/a`, `${folder}/b`)
      return [
        await outcomeOf(files.move(`${folder}/a`, `${folder}/b`)),
        await outcomeOf(files.copy(`${folder}/a`, `${folder}/b`)),
        textOf(await files.read(`${folder}/b`))
      ]
    },
    expected: ['failed', 'failed', 'new']
  },
  'copies, moves and removes whole folders': {
    observe: async ({ files }, folder) => {
      await files.write(`${folder}/a/deep/x`, bytesOf('x'))
      await files.copy(`${folder}/a`, `${folder}/b`)
      await files.move(`${folder}/b`, `${folder}/c`)
      await files.remove(`${folder}/a`)
      return [
        await files.list(folder),
        textOf(await files.read(`${folder}/c/deep/x`))
      ]
    },
    expected: [[{ name: 'c', isFolder: true }], 'x']
  },
  'refuses a path that leaves the data folder': {
    observe: ({ files }) => outcomeOf(files.write('../outside', bytesOf('x'))),
    expected: 'failed'
  }
}
