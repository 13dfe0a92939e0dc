import {
  carriage,
  kite,
  lamp,
  lighthouse,
  palm,
  rickshaw,
  teaGlass,
  tower,
} from './props.js';
import {
  box,
  disc,
  glowing,
  hills,
  line,
  placed,
  shape,
  sheet,
  skyline,
  stars,
  times,
} from './shapes.js';

const FLAG_COLOURS = ['#3D8BE0', '#F5F0E1', '#E0483A', '#35A66B', '#F7C433'];

export const train = sheet(
  ['#14505C', '#A9D8C0'],
  glowing(252, 44, 17, '#F4F7DC'),
  hills(86, 54, '#5FA391'),
  hills(112, -40, '#38806F'),
  hills(156, 44, '#216052'),
  times(8, i =>
    shape(
      `M${i * 44 - 14} 108h44.5v72h-6v-44a16 16 0 0 0-32 0v44h-6.5z`,
      '#0F3238',
    ),
  ),
  times(5, i => carriage({ x: i * 44 - 8, y: 108 })),
  shape('M210 100l110-12v20z', '#FFF2B8', 0.4),
  times(70, i =>
    line(
      `M${(i * i * 29 + i * 7) % 330} ${(i * 41) % 176}l-3 9`,
      '#fff',
      0.6,
      0.35,
    ),
  ),
);

export const tea = sheet(
  ['#F6B22D', '#EE7F22'],
  times(12, i =>
    placed(
      { x: 160, y: 130, turn: i * 30 },
      shape('M0 0l-32-240h64z', '#FFE08A', 0.3),
    ),
  ),
  box(0, 148, 320, 32, '#12595B'),
  box(0, 148, 320, 4, '#1D7B78'),
  teaGlass({ x: 92, y: 150, scale: 0.95 }),
  teaGlass({ x: 160, y: 156, scale: 1.35 }),
  teaGlass({ x: 228, y: 148, scale: 0.95, turn: 9 }),
);

export const fort = sheet(
  ['#6B1D4A', '#F79548'],
  glowing(160, 84, 46, '#FFD27D'),
  box(30, 118, 260, 62, '#3A1430'),
  times(26, i => box(32 + i * 10, 112, 6, 10, '#3A1430', 3)),
  [0.7, 0.9, 1.25, 0.9, 0.7]
    .map((scale, i) => tower({ x: 36 + i * 62, y: 140, scale }))
    .join(''),
  hills(162, 22, '#220B20'),
);

export const backwater = sheet(
  ['#D9587A', '#FFD08A'],
  glowing(176, 96, 26, '#FFF3CF'),
  hills(114, 14, '#8A4A6B'),
  box(0, 118, 320, 62, '#474A7E'),
  times(7, i =>
    line(
      `M${150 + i * 3 - (i % 2) * 8} ${123 + i * 8}h${58 - i * 6}`,
      '#FFD9A0',
      1.6,
      0.7,
    ),
  ),
  shape(
    'M84 130q14 12 30 12q2-18 24-18t24 18q26 0 42-14q-8 24-36 24h-52q-24 0-32-22z',
    '#1F2440',
  ),
  line('M180 141v-13M172 112l20 48', '#1F2440', 1.8),
  disc(180, 124, 2.8, '#1F2440'),
  times(3, i => box(125 + i * 10, 132, 6, 7, '#FFD08A', 2)),
  palm({ x: 40, y: 50, scale: 1.3 }),
  palm({ x: 282, y: 62, scale: 1.2, turn: -16 }),
  hills(176, 18, '#1F2440'),
);

export const kites = sheet(
  ['#2492CF', '#FBE6C0'],
  glowing(52, 112, 20, '#FFF8E0'),
  skyline(146, 22, '#E8A08A', '#FBE6C0'),
  skyline(168, 34, '#B4524F', '#FFD9A0'),
  kite({ x: 92, y: 44, scale: 0.7, turn: 12 }, '#1D8A62', '#FFF8E7'),
  kite({ x: 278, y: 80, scale: 0.55, turn: 30 }, '#5B2C8F', '#F58FB4'),
  kite({ x: 194, y: 54, scale: 1.7, turn: 22 }, '#E5304F', '#FFC531'),
);

export const mountains = sheet(
  ['#0A1238', '#41639F'],
  stars,
  glowing(256, 40, 14, '#F6F1DC'),
  shape('M-10 140l64-66l34 32l58-72l66 80l36-34l82 70v30H-10z', '#DCE8F8'),
  shape(
    'M146 34l66 80l-30 50l-42-60l12-22zM54 74l34 32l-26 40l-12-44zM248 80l82 70l-70 10l-16-52z',
    '#8AA4D2',
  ),
  hills(146, 34, '#22346A'),
  hills(168, -22, '#111B42'),
  shape('M196 162l14-20l16 20z', '#FFB347'),
  disc(210, 154, 22, '#FFB347', 0.14),
  line('M0 106L210 142', '#F5F0E1', 0.5),
  times(14, i =>
    shape(
      `M${4 + i * 14} ${106.7 + i * 2.4}l10 1.7l-1 10l-10-1.7z`,
      FLAG_COLOURS[i % 5],
    ),
  ),
);

export const lamps = sheet(
  ['#240A38', '#6E1B4D'],
  stars,
  times(17, i =>
    times(2 + Math.abs(i - 8) / 1.5, n =>
      disc(i * 20, n * 7.5, 4, n % 2 ? '#FFC531' : '#F2801E'),
    ),
  ),
  box(0, 146, 320, 34, '#2B0B2E'),
  lamp({ x: 62, y: 138, scale: 0.7 }),
  lamp({ x: 258, y: 138, scale: 0.7 }),
  lamp({ x: 160, y: 124, scale: 1.7 }),
);

export const auto = sheet(
  ['#3B2A82', '#F2788A'],
  glowing(62, 58, 20, '#FFE2B8'),
  skyline(96, 24, '#74489A', '#F7B2A6'),
  skyline(126, 36, '#412C70', '#FFD98A'),
  box(0, 146, 320, 34, '#221A40'),
  times(7, i => box(i * 50, 169, 26, 2, '#F5E7C6', 1)),
  times(3, i => line(`M${44 + i * 8} ${120 + i * 11}h34`, '#fff', 1.6, 0.6)),
  rickshaw({ x: 170, y: 158, scale: 1.3, turn: -4 }),
);

export const coast = sheet(
  ['#0C2A4A', '#3FA0A6'],
  stars,
  box(0, 128, 320, 52, '#14546E'),
  lighthouse({ x: 236, y: 128, scale: 1.15 }),
  shape('M160 180l30-38l22-16h52l26 14l30 6v34z', '#10243A'),
  shape('M56 134h32l-6 6H61zM73 132v-26l14 26zM70 132v-18l-11 18z', '#FDF3E0'),
  times(12, i =>
    line(
      `M${(i * 47) % 160} ${146 + (i % 4) * 8}q5-4 10 0t10 0`,
      '#9ADBD6',
      1,
      0.6,
    ),
  ),
);

export const plain = sheet(
  ['#1A1A2E', '#141414'],
  glowing(290, 10, 44, '#D4B06A'),
  hills(164, 26, '#D4B06A'),
);
