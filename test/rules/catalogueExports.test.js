import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogue } from '../support/catalogueFiles.js';

// Made-up rows under the column names of other programs' exports. The answers are model-labelled.
// Each is `sku|title|price|mrp|stock|options|status`, in rupees, without the empty parts at its end.
const EXPORTS = {
  'an Amazon listings report': [
    `item-name\tlisting-id\tseller-sku\tprice\tquantity\tproduct-id-type\tasin1\tproduct-id\tpending-quantity\tBusiness Price\tQuantity Price 1\tstatus\tmaximum-retail-price
Jute Rug\tL1\tAZ-1\t799\t500\t1\tB01\tB01\t2\t700\t650\tActive\t1299
Jute Mat\tL2\tAZ-2\t299\t0\t1\tB02\tB02\t0\t\t\tInactive\t499`,
    [
      'AZ-1|Jute Rug|799|1299|500||active',
      'AZ-2|Jute Mat|299|499|0||withdrawn',
    ],
  ],
  'an Amazon flat file': [
    `item_sku,item_name,brand_name,parent_child,parent_sku,size_name,standard_price,maximum_retail_price,quantity
TEE,Plain Tee,Example,parent,,,,,
TEE-S,Plain Tee (S),Example,child,TEE,S,399,599,4`,
    ['TEE-S|Plain Tee|399|599|4|S'],
  ],
  'Zoho’s items': [
    `Item ID,Item Name,SKU,HSN/SAC,Rate,Product Type,Intra State Tax Rate,Status,Purchase Rate,Inventory Account,Reorder Point,Vendor,Opening Stock,Opening Stock Value,Stock On Hand,Item Type
4100,Desk Lamp,ZO-1,9405,INR 850.00,goods,18,Active,INR 500.00,Inventory Asset,5,Hidden Traders,40.0,20000,12.0,Inventory`,
    ['ZO-1|Desk Lamp|850||12||active'],
  ],
  'Marg’s stock': [
    `Code,Product Name,Unit,Current Stock,Cost Price,Value,M.R.P.,Purchase Price,Sales Price,Company,Rack No.
A001,Cough Syrup 100ml,PCS,14.000,61.2,856.8,98.00,61.2,92.00,Example Labs,R2`,
    ['A001|Cough Syrup 100ml|92|98|14'],
  ],
  'Busy’s list of items': [
    `Name,Alias,Parent Group,Op. Stock,Unit,Tax Category,Sale Price,Purc. Price,MRP
Door Hinge,BU-1,Hardware,30.00,Pcs.,GST 18%,45.00,28.00,50.00`,
    ['BU-1|Door Hinge|45|50|30'],
  ],
  'Unicommerce’s item master': [
    `Category Code,Product Code,Name,Length (mm),Weight (gms),Color,Size,Brand,Cost Price,MRP,Enabled,Type,Component Quantity,Component Price
KURTA,UC-1,Linen Kurta,300,250,Blue,M,Example,400,1199,TRUE,SIMPLE,,`,
    ['UC-1|Linen Kurta|1199|1199||Blue,M|active'],
  ],
  'Meesho’s catalogue': [
    `Product Name,Variation,Meesho Price,Wrong/Defective Returns Price,MRP,GST %,Inventory,SKU ID
Rayon Kurti,M,349,329,999,5,18,ME-1`,
    ['ME-1|Rayon Kurti|349|999|18|M'],
  ],
  'Magento’s configurable product': [
    `sku,store_view_code,product_type,name,product_online,price,qty,out_of_stock_qty,max_cart_qty,is_in_stock,additional_attributes,configurable_variations
H-S,,simple,Hoodie-S,1,1500.0000,8.0000,0.0000,0.0000,1,"cost=Hidden,size=S",
H-S,hi,simple,,,,,,,,,
H-M,,simple,Hoodie-M,1,1600.0000,3.0000,0.0000,0.0000,0,size=M,
H,,configurable,Hoodie,1,1500.0000,0.0000,0.0000,0.0000,1,,"sku=H-S,size=S|sku=H-M,size=M"`,
    [
      'H-S|Hoodie|1500||8|S|active',
      'H-S|Hoodie|1500|||S|active',
      'H-M|Hoodie|1600||0|M|active',
    ],
  ],
  'BigCommerce’s products': [
    `Item,Name,Type,SKU,Options,Current Stock,Low Stock,Price,Cost Price,Retail Price,Sale Price,Is Visible,Image URL (Import)
Product,Cap,physical,CAP,,0,2,300.00,90.00,400.00,0.00,TRUE,
Variant,,,CAP-R,Type=Swatch|Name=Color|Value=Red[#ff0000]Type=Radio|Name=Size|Value=M,6,2,,,,,,
Image,,,,,,,,,,,,https://a.example/cap.jpg`,
    ['CAP-R|Cap|300|400|6|Red,M|active'],
  ],
  'BigCommerce’s older products': [
    `Item Type,Product Name,Product Type,Product Code/SKU,Price,Current Stock Level,Low Stock Level
Product,Cap,P,CAP,300,0,1
  SKU,"[S]Size=M,[CS]Colour=Red",,CAP-M,,6,1`,
    ['CAP-M|Cap|300||6|M,Red'],
  ],
  'Square’s library': [
    `Token,Item Name,Variation Name,SKU,Price,Archived,Default Unit Cost,Option Name 1,Option Value 1,Current Quantity Main Road,New Quantity Main Road,Stock Alert Count Main Road
T1,Candle,Regular,SQ-1,250.00,N,90,,,7,,2
T2,Soap,Large,SQ-2,80.00,Y,30,,,9,,2`,
    ['SQ-1|Candle|250||7||active', 'SQ-2|Soap|80||9|Large|withdrawn'],
  ],
  'Squarespace’s products': [
    `Product ID [Non Editable],Title,SKU,Option Name 1,Option Value 1,Price,Sale Price,On Sale,Stock,Weight,Length
p1,Vase,SS-1,Size,Small,500,400,No,3,0.5,1
,,SS-2,Size,Large,700,600,Yes,Unlimited,0.9,1`,
    ['SS-1|Vase|500|500|3|Small', 'SS-2|Vase|600|700||Large'],
  ],
  'Odoo’s variants': [
    `Internal Reference,Name,Variant Values,Sales Price,Cost,Quantity On Hand,Forecasted Quantity
OD-1,Stool,"Legs: Steel,Color: White",1200.0,700.0,4.0,19.0`,
    ['OD-1|Stool|1200||4|Steel,White'],
  ],
  'a Google Merchant feed': [
    `id,title,availability,price,sale_price,sale_price_effective_date,item_group_id,color,shipping_weight
GM-1,Tote,in_stock,900.00 INR,700.00 INR,2027-01-01T00:00+0530/2027-01-31T23:59+0530,TOTE,Red,1 kg
GM-2,Tote,out of stock,900.00 INR,700.00 INR,2026-01-01T00:00+0530/2026-01-31T23:59+0530,TOTE,Blue,1 kg`,
    ['GM-1|Tote|700|900||Red', 'GM-2|Tote|900|900|0|Blue'],
  ],
  'PrestaShop’s products': [
    `Product ID;Active (0/1);Name *;Price tax included;Wholesale price;Reference #;Supplier;Quantity;Minimal quantity;Low stock level;Available for order (0 = No, 1 = Yes);Available online only (0 = No, 1 = Yes)
1;1;Clay Pot;350;200;PS-1;Hidden Traders;160;1;5;1;0`,
    ['PS-1|Clay Pot|350||160||active'],
  ],
  'Wix’s products, priced only by their surcharges': [
    `handleId,fieldType,name,sku,price,surcharge,visible,inventory,productOptionName1,productOptionDescription1
cap,Product,Cap,,0,,true,,Size,S;M
cap,Variant,,WX-S,,250,true,3,,S
cap,Variant,,WX-M,,300,true,4,,M`,
    ['WX-S|Cap|250||3|S|active', 'WX-M|Cap|300||4|M|active'],
  ],
  'Lightspeed’s products': [
    `handle,sku,name,variant_option_one_name,variant_option_one_value,supply_price,retail_price,supplier_name,active,inventory_Main,restock_level_Main
tee,LS-1,Tee,Size,S,200,499,Hidden Traders,1,5,10`,
    ['LS-1|Tee|499||5|S|active'],
  ],
  'ERPNext’s items': [
    `Item Code,Item Name,Disabled,Maintain Stock,Opening Stock,Valuation Rate,Standard Selling Rate,Stock UOM,MOQ Qty
ER-1,Stapler,0,1,10,200,499,Nos,50`,
    ['ER-1|Stapler|499||10||active'],
  ],
  'Amazon’s newer template': [
    `SKU,Item Name,Quantity (IN),"Your Price INR (Sell on Amazon, IN)","Maximum Retail Price (Sell on Amazon, IN)"
AN-1,Copper Bottle,14,699,1199`,
    ['AN-1|Copper Bottle|699|1199|14'],
  ],
  'a stock register': [
    `Code,Item,Price,Opening Qty,In Qty,Qty Dispatched,Stock Days,Left
SR-1,Brass Bell,220,10,20,12,30,18`,
    ['SR-1|Brass Bell|220||18'],
  ],
  'a WooCommerce plug-in’s products, with a sale that has ended': [
    `post_title,ID,sku,parent_sku,stock,regular_price,sale_price,meta:attribute_pa_size,sale_price_dates_from,sale_price_dates_to
Khadi Shirt,20,KS,,,,,,,
Khadi Shirt - S,21,KS-S,KS,4,900,700,S,2026-01-01,2026-01-31`,
    ['KS-S|Khadi Shirt|900|900|4|S'],
  ],
  'a list with a purchase rate and a price for the kilogram': [
    'Code,Item,P.Rate,Rate,Rate/Kg,Offer Price,Offer Valid Upto\nPR-1,Almonds,150,225,900,199,31/12/2026',
    ['PR-1|Almonds|225|225'],
  ],
  'Meesho’s inventory, whose sizes have the same ids in every product': [
    `PRODUCT NAME,PRODUCT ID,VARIATION ID,VARIATION,Meesho Price,STOCK,SYSTEM STOCK COUNT,YOUR STOCK COUNT
Anarkali Kurti,5501,2,S,399,ALL,10,
Straight Kurti,5502,2,S,349,ALL,5,`,
    ['5501 2|Anarkali Kurti|399||10|S', '5502 2|Straight Kurti|349||5|S'],
  ],
  'Zoho’s item groups': [
    `Product Name,AttributeName1,Selling Price,SKU,AttributeOption1,Stock On Hand
Polo Shirt,Size,INR 599.00,ZG-1,S,4`,
    ['ZG-1|Polo Shirt|599||4|S'],
  ],
  'Unicommerce’s inventory': [
    `Facility,Item Type Name,Item SkuCode,MRP,Open Sale,Inventory,Inventory Blocked,Bad Inventory
BLR,Denim Jacket,UI-1,1999,1,7,1,2`,
    ['UI-1|Denim Jacket|1999|1999|7'],
  ],
  'a flat file that deletes a listing': [
    'item_sku,item_name,standard_price,update_delete\nAF-1,Tiffin,499,PartialUpdate\nAF-2,Glass,199,Delete',
    ['AF-1|Tiffin|499||||active', 'AF-2|Glass|199||||withdrawn'],
  ],
  'a list with the units of GST returns': [
    'Code,Name,Rate,Stock\nUQ-1,Wire,1850.00/Coil,12.0 UNT',
    ['UQ-1|Wire|1850||12'],
  ],
  'a list of revisions': [
    'SKU,Name,Old Price,New Price,Old MRP,New MRP,Current Stock,New Stock\nRV-1,Pen,100,120,110,130,4,9',
    ['RV-1|Pen|120|130|9'],
  ],
  'a list whose quantities have their unit beside them': [
    'SKU,Name,Price,Quantity,Unit,Committed,Available,On hand\nDK-1,Paneer,90,200,gm,2,13,15',
    ['DK-1|Paneer|90||15|200 gm'],
  ],
  'a list with ditto marks': [
    `Code,वस्तु का नाम,Wt,एमआरपी,बिक्री मूल्य,Bal
K1,Toor Dal,500 gm,95,88/pkt,10+
K2,-do-,1 kg,185,170 each,OOS`,
    ['K1|Toor Dal|88|95|10|500 gm', 'K2|Toor Dal|170|185|0|1 kg'],
  ],
  'a list typed by hand': [
    `S.No,Item Code,Item Description,Colour,Size,MRP,Disc %,Closing Qty
1,K-S,Cotton Kurta,Blue,S,1000,10,4
2,K-M,,,M,,,2`,
    [
      'K-S|Cotton Kurta|900|1000|4|Blue,S',
      'K-M|Cotton Kurta|900|1000|2|Blue,M',
    ],
  ],
};

const summary = ({ sku, title, priceP, mrpP, stock, options = {}, status }) =>
  [
    sku,
    title,
    priceP / 100,
    mrpP && mrpP / 100,
    stock,
    Object.values(options),
    status,
  ]
    .join('|')
    .replace(/\|+$/, '');

for (const [name, [content, expected]] of Object.entries(EXPORTS)) {
  test(`${name} is read without a doubt, and shows no cost or supplier`, async () => {
    const { products, doubts, skipped } = await readCatalogue(content);
    assert.deepEqual(
      [products.map(summary), doubts, skipped],
      [expected, [], []],
    );
    assert.doesNotMatch(JSON.stringify(products), /Hidden/);
  });
}

test('a stock report’s closing figures are read, and its groups are not products', async () => {
  const { products } = await readCatalogue(
    `Particulars,Opening Balance,,,Closing Balance,,
,Quantity,Rate,Value,Quantity,Rate,Value
Cables,50 Nos,100.00,5000.00,22 Nos,117.27,2580.00
HDMI Cable,20 Nos,115.00,2300.00,12 Nos,140.00,1680.00
LAN Cable,30 Nos,90.00,2700.00,10 Nos,90.00,900.00`,
    { map: 'price=Closing Balance Rate' },
  );
  assert.deepEqual(
    products.map(({ title, priceP, stock }) => [title, priceP, stock]),
    [
      ['HDMI Cable', 14_000, 12],
      ['LAN Cable', 9000, 10],
    ],
  );
});

test('the grand total tells a group at its items’ rate from an item like the next', async () => {
  const report =
    'Particulars,Quantity,Rate,Value\nPens,5,10,50\nBlue Pen,5,10,50';
  async function titlesWith(total) {
    const { products, doubts } = await readCatalogue(report + total, {
      map: 'price=Rate',
    });
    return doubts[0]?.text ?? products.map(({ title }) => title).join();
  }
  assert.equal(await titlesWith('\nGrand Total,5,,50'), 'Blue Pen');
  assert.equal(await titlesWith('\nGrand Total,10,,100'), 'Pens,Blue Pen');
  assert.match(await titlesWith(''), /as a stock group’s are. See line 2/);
});

test('rows of totals are no products, though a product may be named Total', async () => {
  const { products, skipped } = await readCatalogue(
    `Product,Price,Stock
Assam Tea,200,5
Green Tea,300,6
Tea Total,500,11
Colgate Total,150,7
Total Care Brush,50,3
Total for Oral Care,200,10
TOTAL (4 Items),700,21
Total Items: 4,700,21
Net Total,700,21`,
  );
  assert.deepEqual(
    products.map(({ title }) => title),
    ['Assam Tea', 'Green Tea', 'Colgate Total', 'Total Care Brush'],
  );
  assert.deepEqual(
    skipped.map(({ reason }) => reason),
    Array(5).fill('It is a row of totals.'),
  );
});
