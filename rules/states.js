import { Refusal } from './refusal.js';
import { cleanTyped } from './typedInput.js';

// The GST code, the name, the Hindi name, and what else people type for it.
const TABLE = [
  '01|Jammu and Kashmir|जम्मू और कश्मीर|JK|Kashmir',
  '02|Himachal Pradesh|हिमाचल प्रदेश|HP|Himachal',
  '03|Punjab|पंजाब|PB|Panjab',
  '04|Chandigarh|चंडीगढ़|CH',
  '05|Uttarakhand|उत्तराखंड|UK|UA|Uttaranchal|Uttrakhand|उत्तराखण्ड',
  '06|Haryana|हरियाणा|HR|Hariyana',
  '07|Delhi|दिल्ली|DL|New Delhi|NCT of Delhi|Delhi NCT|नई दिल्ली',
  '08|Rajasthan|राजस्थान|RJ|Rajastan',
  '09|Uttar Pradesh|उत्तर प्रदेश|UP',
  '10|Bihar|बिहार|BR',
  '11|Sikkim|सिक्किम|SK',
  '12|Arunachal Pradesh|अरुणाचल प्रदेश|AR|Arunachal',
  '13|Nagaland|नागालैंड|NL',
  '14|Manipur|मणिपुर|MN',
  '15|Mizoram|मिज़ोरम|MZ',
  '16|Tripura|त्रिपुरा|TR',
  '17|Meghalaya|मेघालय|ML',
  '18|Assam|असम|AS',
  '19|West Bengal|पश्चिम बंगाल|WB|Bengal',
  '20|Jharkhand|झारखंड|JH|झारखण्ड',
  '21|Odisha|ओडिशा|OD|OR|Orissa|उड़ीसा',
  '22|Chhattisgarh|छत्तीसगढ़|CG|CT|Chattisgarh|Chhatisgarh',
  '23|Madhya Pradesh|मध्य प्रदेश|MP',
  '24|Gujarat|गुजरात|GJ|Gujrat',
  '26|Dadra and Nagar Haveli and Daman and Diu|दादरा और नगर हवेली और दमन और दीव|DH|DN|DD|Dadra and Nagar Haveli|Daman and Diu',
  '27|Maharashtra|महाराष्ट्र|MH|Maharastra',
  '29|Karnataka|कर्नाटक|KA|Karnatak',
  '30|Goa|गोवा|GA',
  '31|Lakshadweep|लक्षद्वीप|LD',
  '32|Kerala|केरल|KL|Keralam|Kerela',
  '33|Tamil Nadu|तमिलनाडु|TN',
  '34|Puducherry|पुदुच्चेरी|PY|Pondicherry|पुडुचेरी',
  '35|Andaman and Nicobar Islands|अंडमान और निकोबार द्वीपसमूह|AN|Andaman and Nicobar',
  '36|Telangana|तेलंगाना|TS|TG|Telengana',
  '37|Andhra Pradesh|आंध्र प्रदेश|AP|Andhra',
  '38|Ladakh|लद्दाख|LA',
].map(row => row.split('|'));

/** The states and union territories, each `{code, name, hindiName}`. */
export const STATES = TABLE.map(([code, name, hindiName]) => ({
  code,
  name,
  hindiName,
}));

// U+093C is the dot under ज़ and ढ़, which many keyboards leave out.
const spelling = text =>
  cleanTyped(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/ (and|और) |\u093c|[ .,&-]/g, '');

const BY_SPELLING = new Map(
  TABLE.flatMap(([, ...names], place) =>
    names.map(name => [spelling(name), STATES[place]]),
  ),
);

/** The state that "TN", "tamilnadu" or "तमिलनाडु" means, or undefined. */
export const stateNamed = text => BY_SPELLING.get(spelling(text));

export const stateWithCode = code => STATES.find(state => state.code === code);

/** Gives the state's English name. */
export function parseState(text) {
  const state = stateNamed(text);
  if (!state) {
    throw new Refusal('badState', 'Enter an Indian state or union territory.');
  }
  return state.name;
}
