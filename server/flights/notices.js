export const notices = {
  flightBooked: {
    en: ['Flight booked', '{title} is booked. Your PNR is {partnerRef}.'],
    hi: ['फ़्लाइट बुक हो गई', '{title} की बुकिंग हो गई। आपका PNR {partnerRef} है।'],
  },
  flightFailed: {
    en: [
      'Flight not booked',
      'The airline could not book {title}. We are refunding {refundP}.',
    ],
    hi: [
      'फ़्लाइट बुक नहीं हुई',
      'एयरलाइन {title} की बुकिंग नहीं कर सकी। हम {refundP} लौटा रहे हैं।',
    ],
  },
  flightCancelled: {
    en: [
      'Booking cancelled',
      '{title} (PNR {partnerRef}) is cancelled. Your refund after the airline’s fee is {refundP}.',
    ],
    hi: [
      'बुकिंग रद्द हो गई',
      '{title} (PNR {partnerRef}) रद्द हो गई। एयरलाइन के शुल्क के बाद आपका रिफ़ंड {refundP} है।',
    ],
  },
  flightNotCancelled: {
    en: [
      'Booking not cancelled',
      'The airline would not cancel {title} (PNR {partnerRef}). Your ticket still stands.',
    ],
    hi: [
      'बुकिंग रद्द नहीं हुई',
      'एयरलाइन ने {title} (PNR {partnerRef}) रद्द नहीं की। आपका टिकट अब भी मान्य है।',
    ],
  },
};
