// Small jobs that use all of the host. Contract builds put them in the place of the real list.
import type { AnyJob } from '/engine/host/browser/engineMethods'
import { UserError } from '/errors/UserError'

export const jobList: Record<string, AnyJob> = {
  reverse: async ([input], _, host) => {
    const output = await host.createFile()
    output.write(new Uint8Array(2))
    output.write(input!.read(0, input!.size + 10).reverse())
    output.write(new Uint8Array([62, 32]), 0)
    host.progress(0.5)
    host.emit(input!.name)
    return output.stage()
  },
  create: async (_, __, host) => {
    const { db, stageAsDatabase } = await host.createDatabase()
    db.exec('CREATE TABLE numbers (n); INSERT INTO numbers VALUES (42)')
    return stageAsDatabase()
  },
  sum: async ([input]) =>
    (await input!.openDatabase()).db.selectValue('SELECT sum(n) FROM numbers'),
  double: async ([input]) => {
    const { db, stageAsFile } = await input!.openDatabase({ writable: true })
    db.exec('UPDATE numbers SET n = n * 2')
    return stageAsFile()
  },
  tail: async (_, __, host) => {
    const file = await host.requestFile({ key: 'there' })
    return [
      file!.size,
      [...file!.read(file!.size - 2, 10)],
      await host.requestFile({ key: 'absent' }),
      (await host.requestFile({ key: 'last' }))?.size
    ]
  },
  refuse: async () => {
    throw new UserError('common.moreFor', { name: 'trees' })
  },
  spin: async (_, __, host) => {
    await host.createFile()
    host.emit('spinning')
    for (;;);
  }
}
