import { updateCategory } from '../../../server/domains/catalogue/index.js';

const HINDI_NAMES = {
  Mobiles: 'मोबाइल',
  Gadgets: 'गैजेट',
  Fashion: 'फ़ैशन',
  Home: 'घर',
  Beauty: 'ब्यूटी',
  Sports: 'खेल',
  Toys: 'खिलौने',
  Books: 'किताबें',
  Grocery: 'किराना',
  Smartphones: 'स्मार्टफ़ोन',
  'Phone accessories': 'फ़ोन एक्सेसरीज़',
  Computers: 'कंप्यूटर',
  'Computer accessories': 'कंप्यूटर एक्सेसरीज़',
  Televisions: 'टीवी',
  Cameras: 'कैमरे',
  Gaming: 'गेमिंग',
  Audio: 'ऑडियो',
  "Men's clothing": 'पुरुषों के कपड़े',
  "Women's clothing": 'महिलाओं के कपड़े',
  Footwear: 'जूते-चप्पल',
  'Bags and luggage': 'बैग और सूटकेस',
  Watches: 'घड़ियाँ',
  Eyewear: 'चश्मे',
  Furniture: 'फ़र्नीचर',
  Kitchen: 'रसोई',
  'Decor and lighting': 'सजावट और रोशनी',
  'Home utility': 'घरेलू सामान',
  'Make-up': 'मेकअप',
  'Skin care': 'त्वचा की देखभाल',
  'Hair care': 'बालों की देखभाल',
  Grooming: 'ग्रूमिंग',
  Cricket: 'क्रिकेट',
  'Games and fitness': 'खेल और फ़िटनेस',
  Outdoors: 'आउटडोर',
  'Soft toys': 'सॉफ़्ट टॉय',
  'Games and puzzles': 'खेल और पहेलियाँ',
  'Remote control': 'रिमोट वाले खिलौने',
  Fiction: 'कहानियाँ और उपन्यास',
  "Children's books": 'बच्चों की किताबें',
  Cookbooks: 'रेसिपी की किताबें',
  Stationery: 'स्टेशनरी',
  Vegetables: 'सब्ज़ियाँ',
  Fruits: 'फल',
  'Dairy and eggs': 'डेयरी और अंडे',
  'Rice and atta': 'चावल और आटा',
  'Dals and pulses': 'दालें',
  'Oil and ghee': 'तेल और घी',
  'Spices and sugar': 'मसाले और चीनी',
  Breakfast: 'नाश्ता',
  Snacks: 'स्नैक्स',
  'Tea and drinks': 'चाय और पेय',
  Household: 'साफ़-सफ़ाई',
};

export async function nameCategoriesInHindi(ctx) {
  const categories = await ctx.db
    .many`select id, category, subcategory from category_listings`;
  for (const { id, category, subcategory } of categories) {
    await updateCategory(ctx, id, {
      hindiName: HINDI_NAMES[subcategory || category],
    });
  }
}
