// Millimetres from ARKit's face anchor, which is inside the head: y is up, and z out through the nose.
const EYE = { x: 34, y: 22, z: 66 };
const EAR = { x: 76, y: 26, z: -25 };
const STEPS = 40;
const TUBE_SIDES = 8;

/** A lens is a superellipse: `power` 2 is an ellipse, and more is squarer. `droop` pulls its outer foot down. */
export const SHAPES = {
  round: { width: 25, height: 24, power: 2, droop: 0, rim: 1.4 },
  aviator: { width: 27, height: 20, power: 2.5, droop: 9, rim: 1 },
  square: { width: 27, height: 20, power: 4, droop: 0, rim: 2.4 },
};

const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));
const plus = (a, b) => a.map((value, axis) => value + b[axis]);
const scaled = (a, factor) => a.map(value => value * factor);
const unit = a => scaled(a, 1 / Math.hypot(...a));
const cross = ([ax, ay, az], [bx, by, bz]) => [
  ay * bz - az * by,
  az * bx - ax * bz,
  ax * by - ay * bx,
];

/** The front curves back towards the temples. */
const onFront = (x, y) => [x, y, EYE.z - (x * x) / 550];

/** Anticlockwise from the front. `side` is 1 or -1. */
const lensOutline = ({ width, height, power, droop }, side) =>
  times(STEPS, step => {
    const angle = (2 * Math.PI * step) / STEPS;
    const [x, y] = [Math.cos(angle), Math.sin(angle)].map(
      value => Math.sign(value) * Math.abs(value) ** (2 / power),
    );
    const sag = (droop * Math.min(y, 0) * (1 + side * x)) / 2;
    return onFront(side * EYE.x + x * width, EYE.y + y * height + sag);
  });

/** `across` is a direction that the path never takes. */
function tube(path, radius, across) {
  const normals = path.flatMap((point, index) => {
    const [before, after] = [-1, 1].map(step => path[index + step] ?? point);
    const along = unit(plus(after, scaled(before, -1)));
    const u = unit(cross(along, across));
    const v = cross(along, u);
    return times(TUBE_SIDES, side => {
      const angle = (2 * Math.PI * side) / TUBE_SIDES;
      return plus(scaled(u, Math.cos(angle)), scaled(v, Math.sin(angle)));
    });
  });
  const points = normals.map((normal, index) =>
    plus(path[Math.floor(index / TUBE_SIDES)], scaled(normal, radius)),
  );
  const faces = times(points.length - TUBE_SIDES, corner => {
    const next = corner - (corner % TUBE_SIDES) + ((corner + 1) % TUBE_SIDES);
    return [corner, next, next + TUBE_SIDES, corner + TUBE_SIDES];
  });
  return { material: 'Frame', points, normals, faces };
}

const lens = (outline, side) => ({
  material: 'Lens',
  points: [...outline, onFront(side * EYE.x, EYE.y)],
  normals: times(STEPS + 1, () => [0, 0, 1]),
  faces: times(STEPS, step => [STEPS, step, (step + 1) % STEPS]),
});

function half(shape, side) {
  const outline = lensOutline(shape, side);
  const y = EYE.y + 6;
  const bridge = [0, 0.5, 1].map(part =>
    onFront(side * part * (EYE.x - shape.width + 1), y + 3 * (1 - part ** 2)),
  );
  const arm = [
    onFront(side * (EYE.x + shape.width - 1), y),
    onFront(side * 68, y),
    [side * 72, y, 48],
    [side * EAR.x, EAR.y, EAR.z],
  ];
  return [
    lens(outline, side),
    tube([...outline, ...outline.slice(0, 2)], shape.rim, [0, 0, 1]),
    tube(bridge, shape.rim, [0, 0, 1]),
    tube(arm, shape.rim, [0, 1, 0]),
  ];
}

/** Meshes in metres. */
export const sunglasses = shape =>
  [1, -1]
    .flatMap(side => half(SHAPES[shape], side))
    .map(mesh => ({
      ...mesh,
      points: mesh.points.map(point => scaled(point, 0.001)),
    }));

export const sunglassesUrl = (style, colour) =>
  `/demo-models/${style in SHAPES ? style : 'square'}/${colour}/model.usdz`;
