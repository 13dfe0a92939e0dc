-- A state decides an order's tax, so each one that was stored as typed is given its proper name.

-- An area is a pincode's first three digits. A state has most of its areas and a part of its
-- border_areas, where its pincodes are border_pincodes.
create temp table coded_states (
  name text, spellings text[], areas int4multirange, border_areas int4multirange, border_pincodes int4multirange
);
insert into coded_states values
  ('Jammu and Kashmir', '{jammukashmir,जम्मूकश्मीर,jk,kashmir}', '{[180,182],[184,185],[190,193]}', '{}', '{}'),
  ('Himachal Pradesh', '{himachalpradesh,हिमाचलप्रदेश,hp,himachal}', '{[171,177]}', '{}', '{}'),
  ('Punjab', '{punjab,पंजाब,pb,panjab}', '{[140,148],[151,152]}', '{[160,160]}', '{[160055,160071],[160103,160104]}'),
  ('Chandigarh', '{chandigarh,चंडीगढ,ch}', '{[160,160]}', '{[140,140]}', '{}'),
  ('Uttarakhand', '{uttarakhand,उत्तराखंड,uk,ua,uttaranchal,uttrakhand,उत्तराखण्ड}', '{[246,246],[248,249],[262,263]}', '{[244,244],[247,247]}', '{[244712,244717],[247656,247661],[247663,247668],[247670,247671]}'),
  ('Haryana', '{haryana,हरियाणा,hr,hariyana}', '{[121,127],[131,136]}', '{}', '{}'),
  ('Delhi', '{delhi,दिल्ली,dl,newdelhi,nctofdelhi,delhinct,नईदिल्ली}', '{[110,110]}', '{}', '{}'),
  ('Rajasthan', '{rajasthan,राजस्थान,rj,rajastan}', '{[301,307],[311,314],[321,328],[331,335],[341,345]}', '{}', '{}'),
  ('Uttar Pradesh', '{uttarpradesh,उत्तरप्रदेश,up}', '{[201,212],[221,233],[241,245],[247,247],[250,251],[261,261],[271,277],[281,285]}', '{[246,246],[262,262]}', '{[246701,246764],[262001,262305],[262406,262406],[262701,262908]}'),
  ('Bihar', '{bihar,बिहार,br}', '{[800,805],[811,813],[821,821],[823,824],[841,848],[851,855]}', '{[814,814]}', '{[814131,814131]}'),
  ('Sikkim', '{sikkim,सिक्किम,sk}', '{[737,737]}', '{}', '{}'),
  ('Arunachal Pradesh', '{arunachalpradesh,अरुणाचलप्रदेश,ar,arunachal}', '{[790,792]}', '{}', '{}'),
  ('Nagaland', '{nagaland,नागालैंड,nl}', '{[797,798]}', '{}', '{}'),
  ('Manipur', '{manipur,मणिपुर,mn}', '{[795,795]}', '{}', '{}'),
  ('Mizoram', '{mizoram,मिजोरम,mz}', '{[796,796]}', '{}', '{}'),
  ('Tripura', '{tripura,त्रिपुरा,tr}', '{[799,799]}', '{}', '{}'),
  ('Meghalaya', '{meghalaya,मेघालय,ml}', '{[793,794]}', '{[783,783]}', '{}'),
  ('Assam', '{assam,असम,as}', '{[781,788]}', '{}', '{}'),
  ('West Bengal', '{westbengal,पश्चिमबंगाल,wb,bengal}', '{[700,700],[711,713],[721,723],[731,736],[741,743]}', '{}', '{}'),
  ('Jharkhand', '{jharkhand,झारखंड,jh,झारखण्ड}', '{[814,816],[822,822],[825,829],[831,835]}', '{[813,813]}', '{[813208,813208]}'),
  ('Odisha', '{odisha,ओडिशा,od,or,orissa,उडीसा}', '{[751,770]}', '{}', '{}'),
  ('Chhattisgarh', '{chhattisgarh,छत्तीसगढ,cg,ct,chattisgarh,chhatisgarh}', '{[490,497]}', '{}', '{}'),
  ('Madhya Pradesh', '{madhyapradesh,मध्यप्रदेश,mp}', '{[450,458],[460,466],[470,477],[480,488]}', '{}', '{}'),
  ('Gujarat', '{gujarat,गुजरात,gj,gujrat}', '{[360,365],[370,370],[380,380],[382,385],[387,396]}', '{}', '{}'),
  ('Dadra and Nagar Haveli and Daman and Diu', '{dadranagarhavelidamandiu,दादरानगरहवेलीदमनदीव,dh,dn,dd,dadranagarhaveli,damandiu}', '{}', '{[362,362],[396,396]}', '{[362520,362520],[362540,362540],[362570,362570],[396210,396230],[396240,396240]}'),
  ('Maharashtra', '{maharashtra,महाराष्ट्र,mh,maharastra}', '{[400,402],[410,416],[421,425],[431,431],[440,445]}', '{}', '{}'),
  ('Karnataka', '{karnataka,कर्नाटक,ka,karnatak}', '{[560,563],[570,577],[580,587],[590,591]}', '{}', '{}'),
  ('Goa', '{goa,गोवा,ga}', '{[403,403]}', '{}', '{}'),
  ('Lakshadweep', '{lakshadweep,लक्षद्वीप,ld}', '{}', '{[682,682]}', '{[682551,682559]}'),
  ('Kerala', '{kerala,केरल,kl,keralam,kerela}', '{[670,671],[673,673],[676,676],[678,680],[682,683],[685,686],[688,691],[695,695]}', '{}', '{}'),
  ('Tamil Nadu', '{tamilnadu,तमिलनाडु,tn}', '{[600,614],[620,632],[635,639],[641,643]}', '{}', '{}'),
  ('Puducherry', '{puducherry,पुदुच्चेरी,py,pondicherry,पुडुचेरी}', '{}', '{[533,533],[605,605],[607,607],[609,609],[673,673]}', '{[605001,605014],[605104,605104],[605106,605106],[605110,605110],[605502,605502],[607402,607403],[609601,609607],[609609,609609],[673310,673310]}'),
  ('Andaman and Nicobar Islands', '{andamannicobarislands,अंडमाननिकोबारद्वीपसमूह,an,andamannicobar}', '{[744,744]}', '{}', '{}'),
  ('Telangana', '{telangana,तेलंगाना,ts,tg,telengana}', '{[500,509]}', '{[533,533]}', '{}'),
  ('Andhra Pradesh', '{andhrapradesh,आंध्रप्रदेश,ap,andhra}', '{[515,518],[520,524],[530,535]}', '{[505,505]}', '{}'),
  ('Ladakh', '{ladakh,लद्दाख,la}', '{[194,194]}', '{}', '{}');

-- What was typed, if the pincode can be there. Otherwise the pincode's state, since the parcel goes by that.
create function pg_temp.coded_state(typed text, pincode integer) returns text language sql as $$
  select coalesce((
    select name from coded_states, lateral (
      select regexp_replace(lower(typed), ' (and|और) |\u093c|[ .,&-]', '', 'g') = any(spellings) as is_typed) reading
    where is_typed or border_pincodes @> pincode or areas @> (pincode / 1000)
    order by is_typed and (areas + border_areas) @> (pincode / 1000) desc,
      border_pincodes @> pincode desc, areas @> (pincode / 1000) desc
    limit 1), typed)
$$;

update addresses set state = coded
from (
  select state as typed, pincode, pg_temp.coded_state(state, pincode::integer) as coded
  from addresses group by state, pincode) stored
where (state, addresses.pincode) = (typed, stored.pincode) and coded <> typed;

-- These are yet to be invoiced.
update orders set address = address || jsonb_build_object(
  'state', pg_temp.coded_state(address ->> 'state', (address ->> 'pincode')::integer))
where status in ('awaitingPayment', 'placed', 'packed');

drop function pg_temp.coded_state;
drop table coded_states;
