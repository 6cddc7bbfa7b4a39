import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

/** Gives a command's output. Its failure carries all that it printed. */
export const run = async (command, args) => {
  try {
    const { stdout } = await promisify(execFile)(command, args, {
      maxBuffer: 256e6
    })
    return stdout
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout}`)
  }
}

export const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args])
