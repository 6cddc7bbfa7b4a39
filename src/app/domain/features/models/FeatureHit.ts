export interface FeatureHit {
  layerId: string
  featureId: number
}
