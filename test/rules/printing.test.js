import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { runsOf } from '../../server/domains/commerce/printing/fonts.js';
import {
  printEach,
  write,
} from '../../server/domains/commerce/printing/index.js';
import { pageCountOf } from '../support/pdf.js';

const NAMES =
  '₹5 José, कृष्णा द्विवेदी, শ্রীকৃষ্ণ, શ્રીકૃષ્ણ, ਗੁਰਪ੍ਰੀਤ, ಶ್ರೀಕೃಷ್ಣ, ശ്രീകൃഷ്ണൻ, ଶ୍ରୀକୃଷ୍ଣ, கிருஷ்ணன், శ్రీకృష్ణ';

const glyphsOf = text =>
  runsOf(text, false).flatMap(run =>
    run.text
      .split(' ')
      .flatMap(word => run.font.layout(word).glyphs.map(({ id }) => id)),
  );

// Each Indian script has a block of 128 code points, from U+0900 on.
const anyIndianText = fc.nat(8).chain(block =>
  fc.string({
    unit: fc.oneof(
      {
        weight: 9,
        arbitrary: fc
          .nat(127)
          .map(place => String.fromCodePoint(0x900 + block * 128 + place)),
      },
      fc.constantFrom(' ', '\u200c', '\u200d', 'a', '😀'),
    ),
  }),
);

test('a name in any of India’s main scripts has a shape for every letter', () =>
  assert.ok(!glyphsOf(NAMES).includes(0)));

test('no text, however ill-formed, stops a PDF or changes a later one', async () => {
  const before = glyphsOf(NAMES);
  const texts = fc.sample(
    fc.oneof(anyIndianText, fc.string({ unit: 'grapheme' })),
    {
      seed: 21,
      numRuns: 600,
    },
  );
  const pdf = await printEach(texts, { title: 'Any text', draw: write });
  assert.equal(await pageCountOf(new Response(pdf)), texts.length);
  assert.deepEqual(glyphsOf(NAMES), before);
});
