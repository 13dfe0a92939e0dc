/** `[title, text]` in each language. `{amountP}` is shown as rupees. */
export const notices = {
  paymentTimedOut: {
    en: [
      'No answer from your bank',
      'We could not confirm {amountP} for {title}. We are still checking and will tell you.',
    ],
    hi: [
      'बैंक से जवाब नहीं मिला',
      '{title} के लिए {amountP} के भुगतान की पुष्टि नहीं हो सकी। हम जाँच कर रहे हैं और आपको बताएँगे।',
    ],
  },
  reversalStarted: {
    en: [
      'Your money is on its way back',
      '{amountP} for {title} was debited, but the payment failed. It is being reversed.',
    ],
    hi: [
      'आपका पैसा लौट रहा है',
      '{title} के लिए {amountP} कटे, पर भुगतान नहीं हुआ। रकम लौटाई जा रही है।',
    ],
  },
  paymentReversed: {
    en: [
      'Money returned',
      '{amountP} for {title} has been reversed and is back in your account.',
    ],
    hi: ['पैसा लौट आया', '{title} के लिए कटे {amountP} आपके खाते में वापस आ गए हैं।'],
  },
  latePaymentSucceeded: {
    en: [
      'Payment went through',
      'Your bank has now confirmed {amountP} for {title}.',
    ],
    hi: [
      'भुगतान हो गया',
      'बैंक ने अब {title} के लिए {amountP} के भुगतान की पुष्टि कर दी है।',
    ],
  },
  latePaymentDeclined: {
    en: [
      'Nothing was debited',
      'Your bank confirms that {amountP} for {title} was not taken.',
    ],
    hi: [
      'कोई पैसा नहीं कटा',
      'बैंक ने पुष्टि की है कि {title} के लिए {amountP} नहीं कटे।',
    ],
  },
  latePaymentRefunded: {
    en: [
      'We are refunding a late payment',
      '{amountP} for {title} reached us after the payment had failed, so it is being refunded.',
    ],
    hi: [
      'देर से आया भुगतान लौटाया जा रहा है',
      '{title} के {amountP} भुगतान विफल होने के बाद मिले, इसलिए लौटाए जा रहे हैं।',
    ],
  },
  refundedToWallet: {
    en: [
      'Refund in your wallet',
      '{amountP} for {title} has been refunded to your wallet.',
    ],
    hi: ['वॉलेट में रिफ़ंड', '{title} के {amountP} आपके वॉलेट में लौटा दिए गए हैं।'],
  },
  refundedToBank: {
    en: [
      'Refund sent',
      '{amountP} for {title} has been refunded to the account or card that paid.',
    ],
    hi: [
      'रिफ़ंड भेज दिया गया',
      '{title} के {amountP} उसी खाते या कार्ड में लौटा दिए गए हैं जिससे भुगतान हुआ था।',
    ],
  },
};
