// A map with a real camera and no picture. Tests reach it through `nativeMap` in /tests/nativeMap.
const React = require('react')
const { View } = require('react-native')

const { nativeMap, StandInMap } = require('/tests/nativeMap')

const MapContext = React.createContext(null)

nativeMap.bundleAssets()

const Map = ({ ref, children, ...props }) => {
  const [map] = React.useState(() => new StandInMap())
  map.props = props
  React.useImperativeHandle(ref, () => map.handle, [map])
  React.useEffect(() => map.show(), [map])
  return React.createElement(
    View,
    { testID: props.testID },
    React.createElement(MapContext.Provider, { value: map }, children)
  )
}

const Camera = ({ ref, initialViewState }) => {
  const map = React.useContext(MapContext)
  React.useState(() => Object.assign(map.view, initialViewState))
  React.useImperativeHandle(ref, () => ({ easeTo: view => map.easeTo(view) }), [
    map
  ])
  return null
}

const Layer = props => {
  if (Object.values({ ...props.paint, ...props.layout }).includes(undefined))
    throw new Error('BridgeValue must be a primitive/array/object')
  const map = React.useContext(MapContext)
  const [first] = React.useState(props)
  React.useLayoutEffect(() => map.addLayer(first), [map, first])
  React.useLayoutEffect(() => map.updateLayer(props))
  return null
}

const sourceOf =
  type =>
  ({ children, ...props }) => {
    const map = React.useContext(MapContext)
    React.useLayoutEffect(() => map.setSource({ ...props, type }))
    return React.Children.map(children, child =>
      React.cloneElement(child, { source: props.id })
    )
  }

module.exports = {
  __esModule: true,
  Map,
  Camera,
  Layer,
  GeoJSONSource: sourceOf('geojson'),
  VectorSource: sourceOf('vector'),
  RasterSource: sourceOf('raster'),
  ImageSource: sourceOf('image'),
  NetworkManager: { setConnected: jest.fn() },
  OfflineManager: {
    setMaximumAmbientCacheSize: jest.fn(async () => {}),
    clearAmbientCache: jest.fn(async () => {})
  },
  TransformRequestManager: {
    addHeader: jest.fn(),
    removeHeader: jest.fn(),
    addUrlTransform: jest.fn(),
    removeUrlTransform: jest.fn()
  }
}
