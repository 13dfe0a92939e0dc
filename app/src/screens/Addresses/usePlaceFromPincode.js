import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePlace } from '../../api/addresses';

/** Fills in the form's city and state whenever a whole pincode has been typed. Gives whether it is unknown. */
export function usePlaceFromPincode({ control, setValue }) {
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

  useEffect(() => {
    for (const [field, value] of Object.entries(place ?? {})) {
      setValue(field, value, { shouldDirty: true, shouldValidate: true });
    }
  }, [place, setValue]);

  return { isUnknown: Boolean(error) };
}
