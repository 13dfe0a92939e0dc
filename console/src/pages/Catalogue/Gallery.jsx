import './Gallery.css';
import {
  mdiChevronLeft,
  mdiChevronRight,
  mdiImageOutline,
  mdiPlus,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Field } from '../../components/Form.jsx';
import { Picture } from '../../components/Picture.jsx';
import { fileUpTo } from '../../utils/parsers.js';

export const PictureField = () => (
  <Field
    name="file"
    label="Picture file"
    type="file"
    accept="image/jpeg,image/png,image/webp"
    hint="JPEG, PNG or WebP, up to 10 MB. Potli resizes it for each screen."
  />
);

function Arrows({ productId, image, place, count }) {
  const move = useMutation({
    mutationFn: position =>
      api.post(`/products/${productId}/pictures/move`, { image, position }),
  });
  const arrow = (icon, direction, position) => (
    <Button
      kind="quiet"
      icon={icon}
      aria-label={`Move picture ${place} ${direction}`}
      disabled={position < 1 || position > count}
      busy={move.isPending}
      onClick={() => move.mutate(position)}
    />
  );
  return (
    <div className="arrows">
      {arrow(mdiChevronLeft, 'earlier', place - 1)}
      {arrow(mdiChevronRight, 'later', place + 1)}
      {move.error && (
        <small role="alert">Not moved. {move.error.message}</small>
      )}
    </div>
  );
}

export const Gallery = ({ product: { id, images } }) => (
  <Card icon={mdiImageOutline} title="Pictures">
    {images.length === 0 ? (
      <p>Shoppers see no picture of this product yet.</p>
    ) : (
      <ul className="gallery">
        {images.map((image, index) => (
          <li key={image}>
            <Picture image={image} width={256} alt={`Picture ${index + 1}`} />
            {images.length > 1 && (
              <Arrows
                productId={id}
                image={image}
                place={index + 1}
                count={images.length}
              />
            )}
            <Action
              label="Remove"
              name={`Remove picture ${index + 1}`}
              icon={mdiTrashCanOutline}
              kind="quiet"
              title={`Remove picture ${index + 1}?`}
              confirm="Remove picture"
              send={() =>
                api.post(`/products/${id}/pictures/remove`, { image })
              }
              done="Picture removed"
            >
              <p>Past orders go on showing it.</p>
            </Action>
          </li>
        ))}
      </ul>
    )}
    <div className="row">
      <Action
        label="Add a picture"
        icon={mdiPlus}
        title="Add a picture"
        confirm="Upload"
        parsers={{ file: fileUpTo(10) }}
        send={({ file }) => api.upload(`/products/${id}/pictures`, file)}
        done="Picture added"
      >
        <PictureField />
      </Action>
    </div>
  </Card>
);
