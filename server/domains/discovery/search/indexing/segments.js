// A segment is the analysis of some hundreds of products, as JSON. Neighbouring products repeat
// most of their words, so it holds each text and each list of texts once, and refers to them by place.

function placeIn(places, key) {
  let place = places.get(key);
  if (place === undefined) {
    places.set(key, (place = places.size));
  }
  return place;
}

/** Takes groups as `analyseGroup` gives them. */
export function packSegment(groups) {
  const [texts, listPlaces, lists] = [new Map(), new Map(), []];
  const placeOfText = text => placeIn(texts, text);
  function placeOfList(list) {
    const packed = list.map(placeOfText);
    const place = placeIn(
      listPlaces,
      packed.length > 1 ? packed.join() : packed[0],
    );
    lists[place] = packed;
    return place;
  }
  const asRow = variant => [
    variant.id,
    variant.textHash,
    variant.titleHash,
    variant.sku,
    variant.barcode,
    variant.isGrocery,
    variant.niches,
    placeOfText(variant.kind),
    placeOfList(variant.title),
    placeOfList(variant.labels),
    variant.termsByRole.map(placeOfList),
  ];
  return JSON.stringify({
    groups: groups.map(({ id, variants }) => [id, variants.map(asRow)]),
    lists,
    texts: [...texts.keys()],
  });
}

export function unpackSegment(content) {
  const { groups, lists: packed, texts } = JSON.parse(content);
  const lists = packed.map(list => list.map(place => texts[place]));
  const listAt = place => lists[place];
  const fromRow = row => ({
    id: row[0],
    textHash: row[1],
    titleHash: row[2],
    sku: row[3],
    barcode: row[4],
    isGrocery: row[5],
    niches: row[6],
    kind: texts[row[7]],
    title: listAt(row[8]),
    labels: listAt(row[9]),
    termsByRole: row[10].map(listAt),
  });
  return groups.map(([id, rows]) => ({ id, variants: rows.map(fromRow) }));
}
