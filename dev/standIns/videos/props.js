import { box, disc, line, placed, shape, times } from './shapes.js';

// Things that stand in the posters. Each takes where to put it: `{x, y, scale, turn}`.

export const carriage = at =>
  placed(
    at,
    box(0, -17, 42, 15, '#C8452D', 3),
    box(0, -6, 42, 1.5, '#F7D58A'),
    times(5, i => box(3.5 + i * 7.4, -14, 5, 5, '#FFE9A8', 1)),
    times(2, i => disc(9 + i * 24, -2, 2.2, '#0B2429')),
  );

export const teaGlass = at =>
  placed(
    at,
    shape('M-21-60h42L15 0h-30z', '#FFF8E7', 0.85),
    shape('M-17.5-46h35L13-4h-26z', '#B9672E'),
    box(-17.5, -48, 35, 4, '#E9BE88', 2),
    times(4, i =>
      line(`M${i * 8 - 12}-36L${i * 6 - 9}-7`, '#FFF8E7', 1.4, 0.4),
    ),
    times(2, i =>
      line(`M${i * 14 - 7}-67q-7-8 0-15t0-15`, '#FFF8E7', 2.6, 0.8),
    ),
  );

export const tower = at =>
  placed(
    at,
    shape(
      'M-15 30l2-70h26l2 70zM-18-40h36l-4-4h-28zM-11-44v-12h22v12zM-16-55h32l-5-4c0-9-7-11-10-14l-1-7l-1 7c-3 3-10 5-10 14z',
      '#3A1430',
    ),
    times(3, i => shape(`M${i * 6.5 - 8.5}-45v-6q2-4 4 0v6z`, '#FFC56B')),
    shape('M-3-16v-8q3-6 6 0v8z', '#FFC56B'),
  );

export const palm = at =>
  placed(
    at,
    line('M0 0q-12 40-6 96', '#1F2440', 3.5),
    times(7, i =>
      placed(
        { x: 0, y: 0, turn: i * 38 - 200 },
        shape('M0 0q20-13 40 3q-20-5-40-3z', '#1F2440'),
      ),
    ),
  );

export const kite = (at, left, right) =>
  placed(
    at,
    line('M0 20q-4 70-50 170', '#fff', 0.5, 0.8),
    shape('M0-20L-20 0L0 20z', left),
    shape('M0-20L20 0L0 20zM0 18l-6 9h12z', right),
    line('M-20 0Q0-20 20 0M0-20v40', '#2B1B3D', 0.6, 0.6),
  );

export const lamp = at =>
  placed(
    at,
    times(4, i => disc(0, -16, 16 + i * 11, '#FFB347', 0.1)),
    shape('M0-36c10 14 13 30 0 34c-13-4-10-20 0-34z', '#FFB530'),
    shape('M0-21c5 7 6 16 0 18c-6-2-5-11 0-18z', '#FFF6D6'),
    shape('M-30-3q30 7 60 0q-5 24-30 24t-30-24z', '#C4542B'),
    times(5, i => disc(i * 9 - 18, 10 - Math.abs(i - 2), 1.6, '#FFD98A')),
  );

export const rickshaw = at =>
  placed(
    at,
    shape('M50-30l90-16v46z', '#FFF2B8', 0.25),
    shape(
      'M-46-34v-20q0-18 18-18h50q12 0 16 12l8 26h-5l-8-26H8v26H3v-26h-29v26z',
      '#FFC928',
    ),
    shape('M-48-36h26v16h22v-16h10v16h14l4-16h19q7 12 3 26h-98z', '#1E9E62'),
    disc(50, -29, 3.5, '#FFF6D6'),
    times(2, i => [
      disc(i * 72 - 30, -9, 10, '#12101F'),
      disc(i * 72 - 30, -9, 4, '#D9D4E8'),
    ]),
  );

export const lighthouse = at =>
  placed(
    at,
    shape('M0-76l-250-34v62z', '#FFF2B8', 0.28),
    shape('M-13 0l5-68h16l5 68z', '#FDF3E0'),
    shape(
      'M-12-13l1-14h22l1 14zM-10-41l1-14h18l1 14zM-10-82L0-92l10 10z',
      '#D9482F',
    ),
    box(-6, -82, 12, 12, '#FFE38A'),
    box(-12, -71, 24, 3.5, '#10243A', 1),
  );
