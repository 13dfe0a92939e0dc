import { mdiImageOutline } from '@mdi/js';
import { useState } from 'react';
import { Icon } from './Icon.jsx';
import { TwoLines } from './Table.jsx';

export function Picture({ image, width = 96, alt = '' }) {
  const [broken, setBroken] = useState(null);
  if (!image || image === broken) {
    return (
      <span className="picture">
        <Icon path={mdiImageOutline} />
      </span>
    );
  }
  const src = image.startsWith('/') ? `${image}?w=${width}` : image;
  return (
    <img
      className="picture"
      src={src}
      alt={alt}
      onError={() => setBroken(image)}
    />
  );
}

export const Pictured = ({ image, ...lines }) => (
  <div className="pictured">
    <Picture image={image} />
    <TwoLines {...lines} />
  </div>
);
