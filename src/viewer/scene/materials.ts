import { type Material, type Mesh, type Object3D, Texture } from 'three'

/** Metal shows only what it mirrors, and the map gives it nothing, so it would be black. */
const MOST_METALNESS = 0.2

interface OwnLook {
  opacity: number
  transparent: boolean
}

const ownLooks = new WeakMap<Material, OwnLook>()

const forEachMaterial = (
  root: Object3D,
  visit: (material: Material) => void
): void =>
  root.traverse(object =>
    [(object as Partial<Mesh>).material ?? []].flat().forEach(visit)
  )

export const dressMeshes = (root: Object3D, opacity: number): void =>
  forEachMaterial(root, material => {
    const own = ownLooks.get(material) ?? {
      opacity: material.opacity,
      transparent: material.transparent
    }
    ownLooks.set(material, own)
    material.opacity = own.opacity * opacity
    material.transparent = own.transparent || opacity < 1
    material.forceSinglePass = true
    material.needsUpdate = true
    if ('metalness' in material)
      material.metalness = Math.min(Number(material.metalness), MOST_METALNESS)
  })

export const disposeMeshes = (root: Object3D): void => {
  root.traverse(object => (object as Partial<Mesh>).geometry?.dispose())
  forEachMaterial(root, material => {
    for (const value of Object.values(material))
      if (value instanceof Texture) value.dispose()
    material.dispose()
  })
}
