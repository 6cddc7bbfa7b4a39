export { formatArea, formatLength, type UnitSystem } from './format'
export { areaOf, destination, distanceAndBearing, lengthOf } from './geodesic'
