import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePlace } from '../../api/addresses';

/** Fills in the form's city and state from its pincode, unless the shopper has typed them. Gives whether it is unknown. */
export function usePlaceFromPincode({ control, getValues, setValue }) {
  const pincode = useWatch({ control, name: 'pincode' }).replace(/\D/g, '');
  // A saved address keeps the city that its owner wrote.
  const [untouched, setUntouched] = useState(pincode);
  if (untouched !== null && untouched !== pincode) {
    setUntouched(null);
  }
  const { data: place, error } = usePlace(
    pincode,
    untouched === null && pincode.length === 6,
  );

  const notTyped = useRef({ ...getValues() });
  useEffect(() => {
    for (const [field, value] of Object.entries(place ?? {})) {
      if (['', notTyped.current[field]].includes(getValues(field))) {
        notTyped.current[field] = value;
        setValue(field, value, { shouldDirty: true, shouldValidate: true });
      }
    }
  }, [place, getValues, setValue]);

  return { isUnknown: Boolean(error) };
}
