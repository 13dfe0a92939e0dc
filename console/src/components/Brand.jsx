import mark from '../assets/mark.svg';

export const Brand = () => (
  <div className="brand">
    <img src={mark} alt="" width={52} height={52} />
    <div>
      <strong>Potli</strong>
      <small>Staff console</small>
    </div>
  </div>
);
