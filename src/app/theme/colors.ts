export const lightColors = {
  ground: '#f3f6f9',
  paper: '#ffffff',
  text: '#1d212a',
  textSecondary: '#555b65',
  textDisabled: '#7f858e',
  placeholder: '#6d737c',
  border: '#d7dbe0',
  fieldBorder: '#868c95',
  pressed: 'rgba(29, 33, 42, 0.1)',
  muted: '#e9edf2',
  primary: '#0061c8',
  onPrimary: '#ffffff',
  primarySoft: '#e3f1ff',
  error: '#b8202e',
  errorSoft: '#fceeee',
  warning: '#824700',
  warningSoft: '#fff4d6',
  success: '#17692f',
  successSoft: '#e3f7e7',
  backdrop: 'rgba(13, 16, 22, 0.55)'
}

export type Colors = typeof lightColors

export const darkColors: Colors = {
  ground: '#1b1e24',
  paper: '#2c3039',
  text: '#ffffff',
  textSecondary: '#bcc2cb',
  textDisabled: '#8d939d',
  placeholder: '#9da3ad',
  border: '#474d59',
  fieldBorder: '#8d939d',
  pressed: 'rgba(255, 255, 255, 0.14)',
  muted: '#3a3f4a',
  primary: '#7bbdff',
  onPrimary: '#082139',
  primarySoft: '#243b55',
  error: '#ff9ba4',
  errorSoft: '#4a262c',
  warning: '#ffd54f',
  warningSoft: '#453713',
  success: '#97eca1',
  successSoft: '#20402c',
  backdrop: 'rgba(0, 0, 0, 0.65)'
}
