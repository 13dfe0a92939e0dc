import { linkedProductId } from '@potli/rules/productLink.js';
import { StackActions } from '@react-navigation/native';
import { config } from '../../config';
import { useIncomingLinks } from '../../hooks/useIncomingLinks';
import { navigationRef } from '../../navigation/actions';

function open(link) {
  const id = linkedProductId(link, config.apiUrl);
  if (id) {
    navigationRef.dispatch(StackActions.push('Product', { id }));
  }
}

export function ProductLinks() {
  useIncomingLinks(open);
  return null;
}
