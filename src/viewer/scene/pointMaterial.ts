import { rgb } from 'd3-color'
import { DataTexture, GLSL3, RawShaderMaterial, Vector2 } from 'three'

import { POINT_COLORINGS } from '/geo/solids/Solid'

import type { SceneSolid } from './protocol'

// A record arrives as four integers, so that the cloud is on the GPU once, just as it is stored.
const VERTEX_SHADER = `
uniform mat4 projectionMatrix;
uniform mat4 modelViewMatrix;
uniform sampler2D palette;
uniform vec2 heights;
uniform float size;
uniform int coloring;
in uvec4 position;
out vec3 color;

void main() {
  vec3 place = uintBitsToFloat(position.xyz);
  uvec4 bytes = (position.wwww >> uvec4(0, 8, 16, 24)) & 255u;
  float share = (place.z - heights.x) / max(heights.y - heights.x, 0.001);
  if (coloring == ${POINT_COLORINGS.indexOf('color')}) color = vec3(bytes.rgb) / 255.0;
  else if (coloring == ${POINT_COLORINGS.indexOf('height')}) color = texture(palette, vec2(share, 0.5)).rgb;
  else color = texelFetch(palette, ivec2(bytes.a, 0), 0).rgb;
  gl_Position = projectionMatrix * modelViewMatrix * vec4(place, 1.0);
  gl_PointSize = size;
}`

const FRAGMENT_SHADER = `
precision mediump float;
uniform float opacity;
in vec3 color;
out vec4 fragment;

void main() {
  fragment = vec4(color, opacity);
}`

const paletteTexture = (palette: string[]): DataTexture => {
  const channels = palette.flatMap(color => {
    const { r, g, b } = rgb(color)
    return [r, g, b, 255]
  })
  const texture = new DataTexture(new Uint8Array(channels), palette.length, 1)
  texture.needsUpdate = true
  return texture
}

export const pointMaterial = ({
  solid,
  look,
  palette,
  opacity
}: SceneSolid): RawShaderMaterial => {
  const texture = paletteTexture(palette)
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    transparent: opacity < 1,
    uniforms: {
      palette: { value: texture },
      heights: { value: new Vector2(...solid.heights) },
      size: { value: look.pointSize * devicePixelRatio },
      coloring: { value: POINT_COLORINGS.indexOf(look.coloring) },
      opacity: { value: opacity }
    }
  })
  material.addEventListener('dispose', () => texture.dispose())
  return material
}
