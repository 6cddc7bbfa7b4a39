import { describeSamples } from '/tests/vectorSamples'

describe.each(['geojson', 'shapefile', 'geopackage'])('%s', describeSamples)
