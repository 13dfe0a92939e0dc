export const formatPhone = phone =>
  `+91 ${phone.slice(0, 5)} ${phone.slice(5)}`;

export const maskPhone = phone =>
  `+91 ${phone.slice(0, 2)}••• ••${phone.slice(-3)}`;
