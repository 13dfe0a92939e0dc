import { linkedProductId } from '@potli/rules/productLink.js';
import { StackActions } from '@react-navigation/native';
import { config } from '../../config';
import * as Routes from '../../constants/routes.js';
import { useIncomingLinks } from '../../hooks/useIncomingLinks';
import { navigationRef } from '../../utils/navigation';

function open(link) {
  const id = linkedProductId(link, config.apiUrl);
  if (id) {
    navigationRef.dispatch(StackActions.push(Routes.Product, { id }));
  }
}

export function ProductLinks() {
  useIncomingLinks(open);
  return null;
}
