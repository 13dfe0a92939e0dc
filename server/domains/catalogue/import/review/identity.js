import { tidyAttributeValue } from '../../../../../rules/attributes.js';
import { sql } from '../../../../platform/database/index.js';
import { quoted } from '../problems.js';
import { dropRows, forEachRow } from './rows.js';

const OF_SEVERAL = {
  text: 'A SKU matches several products whose SKUs differ only in letter case, so its row was left out.',
  advice: 'Write it exactly as the export does.',
};
const ANOTHER_THING = {
  text: 'A SKU now seems to name a different thing, which would take the old one’s place in shoppers’ carts.',
  advice:
    'If two suppliers use the same codes, keep them apart, as in --map sku=Brand+ID.',
};

const inAnotherCase = sql`
  select i.line, min(p.sku) as sku, count(*) as matches
  from incoming i join products p on lower(p.sku) collate "C" = lower(i.sku)
  where p.sku <> i.sku and not exists (select from products where sku = i.sku)
  group by i.line`;

/** A SKU that no product has exactly is that of the one product which has it in another letter case. */
export async function matchSkus(ctx, findings) {
  await dropRows(ctx, sql`${inAnotherCase} having count(*) > 1`, row => {
    findings.doubt(OF_SEVERAL, row.line, quoted(row.sku));
    findings.skip(row.line, 'Its SKU could be that of several products');
  });
  await ctx.db.run`
    update incoming set sku = known.sku from (${inAnotherCase}) known where known.line = incoming.line`;
}

/** A row that can only update may name its product by a barcode that no other has. */
export const matchBarcodes = ({ db }) => db.run`
  update incoming set sku = known.sku from (
    select i.line, min(p.sku) as sku from incoming i join products p on p.barcode = i.sku
    where i.title is null and not exists (select from products where sku = i.sku)
    group by i.line having count(*) = 1) known
  where known.line = incoming.line`;

export const dropIncomplete = (ctx, findings) =>
  dropRows(
    ctx,
    sql`
      select line, sku, title from incoming i
      where (title is null or price_p is null) and not exists (select from products where sku = i.sku)`,
    ({ line, sku, title }) =>
      findings.skip(
        line,
        `${quoted(title ?? sku)} is not in the catalogue, and cannot be added without a ${title ? 'price' : 'title'}`,
      ),
  );

const MEASURE = /[\d.]+ (k?g|ml|L|GB|TB)\b/g;
const STEM_LENGTH = 4;

const stemsOf = text =>
  (text.toLowerCase().match(/[\p{L}\p{M}]{3,}/gu) ?? [])
    .filter(word => !/^(and|for|with|the|pack|set|new)$/.test(word))
    .map(word => word.slice(0, STEM_LENGTH));

/** The part of the shorter title's words, brands aside, that the other has too. */
function likeness({ title, oldTitle, brand, oldBrand }) {
  const brands = stemsOf(`${brand ?? ''} ${oldBrand}`);
  const [now, then] = [title, oldTitle].map(text =>
    [...new Set(stemsOf(text))].filter(stem => !brands.includes(stem)),
  );
  const fewer = Math.min(now.length, then.length);
  return fewer > 0 ? now.filter(stem => then.includes(stem)).length / fewer : 1;
}

function isAnotherThing(row) {
  const [packs, oldPacks] = [row.title, row.oldTitle].map(
    title => tidyAttributeValue(title).match(MEASURE) ?? [],
  );
  const isAnotherPack =
    packs.length > 0 &&
    oldPacks.length > 0 &&
    !packs.some(pack => oldPacks.includes(pack));
  return isAnotherPack || likeness(row) < (row.hasOtherSigns ? 0.75 : 0.5);
}

const renamed = sql`
  select i.line, i.sku, i.title, i.brand, p.title as old_title, p.brand as old_brand,
    lower(nullif(i.brand, '')) <> lower(nullif(p.brand, '')) or nullif(i.barcode, '') <> p.barcode
      or i.price_p not between p.price_p / 2 and p.price_p * 2 as has_other_signs
  from incoming i join products p using (sku) where i.title <> p.title`;

export const reviewRenames = (ctx, findings) =>
  forEachRow(ctx, renamed, row => {
    const [sku, title, oldTitle] = [row.sku, row.title, row.oldTitle].map(
      quoted,
    );
    findings.note(row.line, `It renames ${sku}, which was ${oldTitle}`);
    if (isAnotherThing(row)) {
      findings.doubt(
        ANOTHER_THING,
        row.line,
        `${sku} was ${oldTitle}, and would be ${title}`,
      );
    }
  });
