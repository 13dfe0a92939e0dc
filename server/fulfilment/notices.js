import { sendNotice } from '../platform/outbox.js';

export const tellShopper = (ctx, { userId, id, number }, code, params) =>
  sendNotice(ctx, {
    userId,
    code,
    params: { number, ...params },
    about: { orderId: id },
  });

export const notices = {
  orderPacked: {
    en: [
      'Your order is packed',
      'Order {number} is packed and ready to leave.',
    ],
    hi: ['आपका ऑर्डर पैक हो गया', 'ऑर्डर {number} पैक होकर निकलने को तैयार है।'],
  },
  orderShipped: {
    en: ['Your order is on its way', 'Order {number} has shipped.'],
    hi: ['आपका ऑर्डर रास्ते में है', 'ऑर्डर {number} भेज दिया गया है।'],
  },
  orderOutForDelivery: {
    en: ['Your order arrives today', 'Order {number} is out for delivery.'],
    hi: ['आपका ऑर्डर आज पहुँचेगा', 'ऑर्डर {number} डिलीवरी के लिए निकल चुका है।'],
  },
  orderDelivered: {
    en: ['Your order has arrived', 'Order {number} has been delivered.'],
    hi: ['आपका ऑर्डर पहुँच गया', 'ऑर्डर {number} डिलीवर हो गया है।'],
  },
  orderDeliveredWithCashback: {
    en: [
      'Your order has arrived',
      'Order {number} has been delivered, and {cashbackP} cashback is in your wallet.',
    ],
    hi: [
      'आपका ऑर्डर पहुँच गया',
      'ऑर्डर {number} डिलीवर हो गया है और {cashbackP} कैशबैक आपके वॉलेट में है।',
    ],
  },
  deliveryFailed: {
    en: [
      'We could not deliver your order',
      'Order {number} has been cancelled. Anything you paid is being refunded.',
    ],
    hi: [
      'आपका ऑर्डर डिलीवर नहीं हो सका',
      'ऑर्डर {number} रद्द कर दिया गया है। चुकाई गई रकम लौटाई जा रही है।',
    ],
  },
  returnReceived: {
    en: [
      'We have your return',
      'Your return from order {number} has reached us. The refund is {refundP}.',
    ],
    hi: [
      'आपका रिटर्न मिल गया',
      'ऑर्डर {number} का रिटर्न हम तक पहुँच गया है। रिफ़ंड {refundP} है।',
    ],
  },
  returnRejected: {
    en: [
      'Your return was not accepted',
      'Open order {number} to see why, or to ask us about it.',
    ],
    hi: [
      'आपका रिटर्न स्वीकार नहीं हुआ',
      'वजह देखने या हमसे पूछने के लिए ऑर्डर {number} खोलें।',
    ],
  },
};

export const mailedNotices = [
  'orderShipped',
  'orderDelivered',
  'orderDeliveredWithCashback',
  'deliveryFailed',
  'returnReceived',
  'returnRejected',
];
