import {
  boolean,
  count,
  day,
  nullable,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import { partnerOrderSchema } from '../partnerOrders/index.js';

export const account = object({ billerId: text(200), consumerNo: text(80) });

export const biller = object(
  {
    id: string,
    name: string,
    category: string,
    consumerNoFormat: object({
      label: string,
      minLength: count,
      maxLength: count,
      digitsOnly: boolean,
    }),
  },
  { area: string },
);

const accountFields = {
  billerId: string,
  category: string,
  consumerNo: string,
};

export const savedBiller = object(
  {
    id: string,
    userId: string,
    ...accountFields,
    biller,
  },
  { due: nullable(object({ dueP: count, dueDate: day })) },
);

export const bill = partnerOrderSchema({
  ...accountFields,
  billerName: string,
  consumerName: string,
  billNo: string,
  dueP: count,
  dueDate: day,
});
