const CANDIDATES = 40;

const wordsOf = ({ title }) =>
  new Set(title.toLowerCase().match(/[\p{L}\p{M}]{2,}/gu));

function sharedShare(words, otherWords) {
  const shared = [...words].filter(word => otherWords.has(word)).length;
  return shared && shared / (words.size + otherWords.size - shared);
}

function rankByLikeness(item, candidates) {
  const words = wordsOf(item);
  const isShelved = item.category !== '' || item.subcategory !== '';
  return candidates
    .map(other => ({
      groupId: other.groupId,
      wording:
        2 * sharedShare(words, wordsOf(other)) +
        Number(other.peerKey === item.peerKey),
      price:
        Math.min(item.priceP, other.priceP) /
        Math.max(item.priceP, other.priceP),
    }))
    .filter(({ wording }) => isShelved || wording > 0)
    .sort((a, b) => b.wording - a.wording + (b.price - a.price) / 2)
    .slice(0, CANDIDATES)
    .map(({ groupId }) => ({ groupId }));
}

/** The same kind of thing at the nearest prices, and the best of the same shelf, the most alike first. */
export async function findSimilar({ db }, groupId) {
  const items = await db.many`
    select near.group_id, near.peer_key, near.title, near.price_p, near.category, near.subcategory
    from shelf_items item, lateral (
      select item.*
      union (select * from shelf_items where peer_key = item.peer_key and price_p >= item.price_p
        order by price_p limit ${CANDIDATES})
      union (select * from shelf_items where peer_key = item.peer_key and price_p < item.price_p
        order by price_p desc limit ${CANDIDATES})
      union (select * from shelf_items
        where is_grocery = item.is_grocery and category = item.category and subcategory = item.subcategory
        order by merit desc, group_id limit ${CANDIDATES})) near
    where item.group_id = ${groupId} and (near.merit > 0 or near.group_id = item.group_id)
    order by near.group_id = item.group_id desc, near.merit desc, near.group_id`;
  const [item, ...candidates] = items;
  return item ? rankByLikeness(item, candidates) : [];
}
