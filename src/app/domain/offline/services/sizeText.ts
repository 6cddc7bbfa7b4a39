import { t } from '/locales/translate'

const UNITS = [
  ['gigabytes', 1e9],
  ['megabytes', 1e6],
  ['kilobytes', 1e3]
] as const

export const sizeText = (bytes: number): string => {
  const [unit, scale] =
    UNITS.find(([, size]) => bytes >= size * 0.9995) ?? UNITS[2]
  const amount = bytes / scale
  return t(`offline.size.${unit}`, {
    amount: Number(amount.toFixed(amount < 10 && scale > 1e3 ? 1 : 0))
  })
}
