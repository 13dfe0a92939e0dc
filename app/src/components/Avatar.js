import { Disc } from './Disc';
import { Icon } from './Icon';
import { Text } from './Text';

function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap(word => word.match(/\p{L}/u) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 56, ground = 'navy' }) {
  const initials = initialsOf(name ?? '');
  const ink = ground === 'navy' ? 'brass' : 'navy';
  return (
    <Disc aria-hidden size={size} color={ground}>
      {initials ? (
        <Text
          variant={size < 48 ? 'strong' : 'heading'}
          color={ink}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size / 2} color={ink} />
      )}
    </Disc>
  );
}
