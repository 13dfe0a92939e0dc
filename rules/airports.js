import { findByName } from './nameSearch.js';
import { cleanTyped } from './typedInput.js';

// IATA code, city, city in Hindi, and other names that people search by. The busiest come first.
const ROWS = [
  ['DEL', 'Delhi', 'दिल्ली', 'New Delhi, Indira Gandhi'],
  ['BOM', 'Mumbai', 'मुंबई', 'Bombay, Chhatrapati Shivaji Maharaj'],
  ['BLR', 'Bengaluru', 'बेंगलुरु', 'Bangalore, Kempegowda'],
  ['HYD', 'Hyderabad', 'हैदराबाद', 'Shamshabad, Rajiv Gandhi'],
  ['MAA', 'Chennai', 'चेन्नई', 'Madras'],
  ['CCU', 'Kolkata', 'कोलकाता', 'Calcutta, Netaji Subhas Chandra Bose'],
  ['AMD', 'Ahmedabad', 'अहमदाबाद', 'Sardar Vallabhbhai Patel'],
  ['COK', 'Kochi', 'कोच्चि', 'Cochin'],
  ['PNQ', 'Pune', 'पुणे'],
  ['GOI', 'Goa (Dabolim)', 'गोवा (डाबोलिम)'],
  ['GOX', 'Goa (Mopa)', 'गोवा (मोपा)', 'Manohar'],
  ['IXA', 'Agartala', 'अगरतला'],
  ['AGR', 'Agra', 'आगरा'],
  ['AJL', 'Aizawl', 'आइज़ोल', 'Lengpui'],
  ['ATQ', 'Amritsar', 'अमृतसर'],
  ['AYJ', 'Ayodhya', 'अयोध्या'],
  ['IXB', 'Bagdogra', 'बागडोगरा', 'Siliguri, Darjeeling'],
  ['IXG', 'Belagavi', 'बेलगावी', 'Belgaum'],
  ['BHO', 'Bhopal', 'भोपाल'],
  ['BBI', 'Bhubaneswar', 'भुवनेश्वर'],
  ['IXC', 'Chandigarh', 'चंडीगढ़', 'Mohali'],
  ['IXU', 'Chhatrapati Sambhajinagar', 'छत्रपति संभाजीनगर', 'Aurangabad'],
  ['CJB', 'Coimbatore', 'कोयंबटूर'],
  ['DBR', 'Darbhanga', 'दरभंगा'],
  ['DED', 'Dehradun', 'देहरादून', 'Jolly Grant, Rishikesh'],
  ['DHM', 'Dharamshala', 'धर्मशाला', 'Kangra'],
  ['DIB', 'Dibrugarh', 'डिब्रूगढ़'],
  ['DMU', 'Dimapur', 'दीमापुर'],
  ['GAY', 'Gaya', 'गया'],
  ['GOP', 'Gorakhpur', 'गोरखपुर'],
  ['GAU', 'Guwahati', 'गुवाहाटी'],
  ['GWL', 'Gwalior', 'ग्वालियर'],
  ['HBX', 'Hubballi', 'हुब्बल्ली', 'Hubli'],
  ['IMF', 'Imphal', 'इंफाल'],
  ['IDR', 'Indore', 'इंदौर'],
  ['JLR', 'Jabalpur', 'जबलपुर'],
  ['JAI', 'Jaipur', 'जयपुर'],
  ['IXJ', 'Jammu', 'जम्मू'],
  ['JDH', 'Jodhpur', 'जोधपुर'],
  ['CNN', 'Kannur', 'कन्नूर'],
  ['KNU', 'Kanpur', 'कानपुर'],
  ['CCJ', 'Kozhikode', 'कोझिकोड', 'Calicut'],
  ['IXL', 'Leh', 'लेह', 'Ladakh'],
  ['LKO', 'Lucknow', 'लखनऊ'],
  ['IXM', 'Madurai', 'मदुरै'],
  ['IXE', 'Mangaluru', 'मंगलुरु', 'Mangalore'],
  ['NAG', 'Nagpur', 'नागपुर'],
  ['NMI', 'Navi Mumbai', 'नवी मुंबई'],
  ['PAT', 'Patna', 'पटना'],
  ['IXD', 'Prayagraj', 'प्रयागराज', 'Allahabad'],
  ['RPR', 'Raipur', 'रायपुर'],
  ['RJA', 'Rajahmundry', 'राजमुंदरी', 'Rajamahendravaram'],
  ['HSR', 'Rajkot', 'राजकोट', 'Hirasar'],
  ['IXR', 'Ranchi', 'रांची'],
  ['SHL', 'Shillong', 'शिलांग'],
  ['SAG', 'Shirdi', 'शिरडी'],
  ['IXS', 'Silchar', 'सिलचर'],
  ['IXZ', 'Sri Vijaya Puram', 'श्री विजयपुरम', 'Port Blair, Andaman'],
  ['SXR', 'Srinagar', 'श्रीनगर'],
  ['STV', 'Surat', 'सूरत'],
  ['TRV', 'Thiruvananthapuram', 'तिरुवनंतपुरम', 'Trivandrum'],
  ['TRZ', 'Tiruchirappalli', 'तिरुचिरापल्ली', 'Trichy'],
  ['TIR', 'Tirupati', 'तिरुपति'],
  ['UDR', 'Udaipur', 'उदयपुर'],
  ['BDQ', 'Vadodara', 'वडोदरा', 'Baroda'],
  ['VNS', 'Varanasi', 'वाराणसी', 'Banaras'],
  ['VGA', 'Vijayawada', 'विजयवाड़ा'],
  ['VTZ', 'Visakhapatnam', 'विशाखापत्तनम', 'Vizag'],
];

export const AIRPORTS = new Map(
  ROWS.map(([code, en, hi, otherNames = '']) => [
    code,
    { code, city: { en, hi }, otherNames },
  ]),
);

/** A connection may pass through an airport that is not listed, which goes by its code. */
export const cityOf = (code, language = 'en') =>
  AIRPORTS.get(code)?.city[language] ?? code;

const textOf = ({ code, city, otherNames }) =>
  `${code} ${city.en} ${city.hi} ${otherNames}`;

/** By code, city or another name, in English or Hindi. A typed code comes first. */
export function findAirports(typed) {
  const wanted = cleanTyped(typed)
    .toUpperCase()
    .split(/[ ,()]+/);
  const isCode = ({ code }) => Number(wanted.includes(code));
  return findByName([...AIRPORTS.values()], typed, textOf).sort(
    (a, b) => isCode(b) - isCode(a),
  );
}
