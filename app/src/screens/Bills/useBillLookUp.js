import { parseConsumerNo } from '@potli/rules/bills.js';
import { tryParse } from '@potli/rules/tryParse.js';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useFetchBill } from '../../api/bills';
import { useParsedForm } from '../../hooks/useParsedForm';

/** The consumer number's form, and the biller's answer for the number that is in it now. A saved number is looked up at once. */
export function useBillLookUp({ biller, consumerNo: savedNumber }) {
  const parse = typed => parseConsumerNo(typed, biller.consumerNoFormat);
  const form = useParsedForm(
    { consumerNo: parse },
    { consumerNo: savedNumber ?? '' },
  );
  const fetching = useFetchBill();

  const lookUp = form.submit(async ({ consumerNo }) => {
    Keyboard.dismiss();
    await fetching
      .mutateAsync({ billerId: biller.id, consumerNo })
      .catch(error => {
        if (error.field === 'consumerNo') {
          throw error;
        }
      });
  });

  const lookUpSaved = useEffectEvent(() => savedNumber && lookUp());
  useEffect(() => {
    lookUpSaved();
  }, []);

  const account = fetching.variables;
  const typedNumber = tryParse(parse, form.watch('consumerNo')).value;
  const { data, error } = account?.consumerNo === typedNumber ? fetching : {};
  const isNothingDue = error?.code === 'nothingDue';
  const isShownElsewhere = isNothingDue || error?.field === 'consumerNo';
  return {
    form,
    lookUp,
    account,
    bill: data,
    nothingDue: isNothingDue ? error : null,
    error: isShownElsewhere ? null : error,
  };
}
