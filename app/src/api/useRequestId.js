import { hashKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { newRequestId } from '../utils/requestId';

/** `idFor(body)` gives the same clientRequestId for the same body, until `forgetId()`. */
export function useRequestId() {
  const last = useRef(null);
  return {
    idFor(body) {
      const key = hashKey([body]);
      if (last.current?.key !== key) {
        last.current = { key, id: newRequestId() };
      }
      return last.current.id;
    },
    forgetId() {
      last.current = null;
    },
  };
}
