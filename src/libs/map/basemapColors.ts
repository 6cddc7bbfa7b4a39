const light = {
  land: '#f5f4f0',
  water: '#c9dcea',
  urban: '#ebe8e1',
  road: '#dcd7cc',
  region: '#d2cfd2',
  border: '#aaa5b0',
  country: '#666270',
  place: '#474c56',
  sea: '#46627a'
}

export type BasemapColors = typeof light

export const BASEMAP_COLORS: Record<'light' | 'dark', BasemapColors> = {
  light,
  dark: {
    land: '#23272e',
    water: '#141c27',
    urban: '#2a2f37',
    road: '#383e48',
    region: '#3c414c',
    border: '#5d6372',
    country: '#9a9fae',
    place: '#bcc2cd',
    sea: '#6f8aa6'
  }
}
