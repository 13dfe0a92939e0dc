const wordsOf = text => text.trim().split(/\s+/);

const BELOW_TWENTY = wordsOf(`
  zero one two three four five six seven eight nine ten
  eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`);
const TENS = wordsOf('twenty thirty forty fifty sixty seventy eighty ninety');

const LANGUAGES = {
  en: {
    belowHundred: [
      ...BELOW_TWENTY,
      ...TENS.flatMap(ten => [
        ten,
        ...BELOW_TWENTY.slice(1, 10).map(unit => `${ten}-${unit}`),
      ]),
    ],
    scales: ['crore', 'lakh', 'thousand', 'hundred'],
    rupees: ['rupee', 'rupees'],
    paise: ['paisa', 'paise'],
    and: 'and',
  },
  hi: {
    belowHundred: wordsOf(`
      शून्य एक दो तीन चार पाँच छह सात आठ नौ
      दस ग्यारह बारह तेरह चौदह पंद्रह सोलह सत्रह अठारह उन्नीस
      बीस इक्कीस बाईस तेईस चौबीस पच्चीस छब्बीस सत्ताईस अट्ठाईस उनतीस
      तीस इकतीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अड़तीस उनतालीस
      चालीस इकतालीस बयालीस तैंतालीस चौवालीस पैंतालीस छियालीस सैंतालीस अड़तालीस उनचास
      पचास इक्यावन बावन तिरपन चौवन पचपन छप्पन सत्तावन अट्ठावन उनसठ
      साठ इकसठ बासठ तिरसठ चौंसठ पैंसठ छियासठ सड़सठ अड़सठ उनहत्तर
      सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी
      अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी अट्ठासी नवासी
      नब्बे इक्यानवे बानवे तिरानवे चौरानवे पचानवे छियानवे सत्तानवे अट्ठानवे निन्यानवे`),
    scales: ['करोड़', 'लाख', 'हज़ार', 'सौ'],
    rupees: ['रुपया', 'रुपये'],
    paise: ['पैसा', 'पैसे'],
    and: 'और',
  },
};

const SCALES = [1_00_00_000, 1_00_000, 1000, 100];

function numberInWords(number, words) {
  const scale = SCALES.findIndex(size => number >= size);
  if (scale < 0) {
    return words.belowHundred[number];
  }
  const times = numberInWords(Math.floor(number / SCALES[scale]), words);
  const rest = number % SCALES[scale];
  const leading = `${times} ${words.scales[scale]}`;
  return rest ? `${leading} ${numberInWords(rest, words)}` : leading;
}

/** 25050 reads "Two hundred fifty rupees and fifty paise". `language` is `en` or `hi`. */
export function amountInWords(amountP, language) {
  const words = LANGUAGES[language];
  const counted = (number, [one, many]) =>
    `${numberInWords(number, words)} ${number === 1 ? one : many}`;
  const wholeRupees = Math.floor(amountP / 100);
  const paise = amountP % 100;
  const text = [
    (wholeRupees > 0 || paise === 0) && counted(wholeRupees, words.rupees),
    paise > 0 && counted(paise, words.paise),
  ]
    .filter(Boolean)
    .join(` ${words.and} `);
  return text[0].toUpperCase() + text.slice(1);
}
