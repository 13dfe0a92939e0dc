import { strToU8, zipSync } from 'fflate';

const FILE_NAME = 'model.usda';

// USDZ is an uncompressed zip whose files start on a multiple of 64 bytes. An extra field pads the header.
const HEADER_BYTES = 30 + FILE_NAME.length + 4;
const PADDING = { 0x1986: new Uint8Array(64 - HEADER_BYTES) };

const tuple = values => `(${values.map(value => value.toFixed(5)).join(', ')})`;

const meshText = ({ material, points, normals, faces }, index) => `
  def Mesh "Part${index}" (prepend apiSchemas = ["MaterialBindingAPI"])
  {
    int[] faceVertexCounts = [${faces.map(face => face.length)}]
    int[] faceVertexIndices = [${faces.flat()}]
    point3f[] points = [${points.map(tuple)}]
    normal3f[] normals = [${normals.map(tuple)}] (interpolation = "vertex")
    uniform token subdivisionScheme = "none"
    rel material:binding = </Model/${material}>
  }`;

function materialText([name, { colour, opacity }]) {
  const linear = [...Buffer.from(colour.slice(1), 'hex')].map(
    channel => (channel / 255) ** 2.2,
  );
  return `
  def Material "${name}"
  {
    token outputs:surface.connect = </Model/${name}/Surface.outputs:surface>
    def Shader "Surface"
    {
      uniform token info:id = "UsdPreviewSurface"
      color3f inputs:diffuseColor = ${tuple(linear)}
      float inputs:opacity = ${opacity}
      float inputs:roughness = 0.25
      token outputs:surface
    }
  }`;
}

/** A mesh is `{material, points, normals, faces}`, and `materials` gives each name a `{colour, opacity}`. */
export function writeUsdz(meshes, materials) {
  const parts = [
    ...meshes.map(meshText),
    ...Object.entries(materials).map(materialText),
  ];
  const text = `#usda 1.0
(
  defaultPrim = "Model"
  metersPerUnit = 1
  upAxis = "Y"
)

def Xform "Model"
{${parts.join('\n')}
}
`;
  const file = [strToU8(text), { level: 0, extra: PADDING }];
  return Buffer.from(zipSync({ [FILE_NAME]: file }));
}
