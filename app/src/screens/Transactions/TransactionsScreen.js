import { useState } from 'react';
import { ByMonth } from './ByMonth';
import { Searching } from './Searching';

export function TransactionsScreen() {
  const [isSearching, setSearching] = useState(false);
  return isSearching ? (
    <Searching onClose={() => setSearching(false)} />
  ) : (
    <ByMonth onSearch={() => setSearching(true)} />
  );
}
