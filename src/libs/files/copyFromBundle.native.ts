import {
  copyFile,
  copyFileAssets,
  MainBundlePath
} from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'

import { vacateNativePath } from './nativePath'

/** Copies a file that the app ships to a path of the file store. */
export const copyFromBundle = async (
  asset: string,
  path: string
): Promise<void> => {
  const target = await vacateNativePath(path)
  await (Platform.OS === 'android'
    ? copyFileAssets(asset, target)
    : copyFile(`${MainBundlePath}/${asset}`, target))
}
