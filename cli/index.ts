import { runCommand } from './runCommand'

/** Names from a file must not be able to steer the terminal. */
const printable = (line: string): string =>
  line.replace(/[^\P{Cc}\t\n]/gu, '\ufffd')

const { exitCode, out, errors } = await runCommand(process.argv.slice(2))
for (const line of out) console.log(printable(line))
for (const line of errors) console.error(printable(line))
process.exitCode = exitCode
