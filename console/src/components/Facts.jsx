/** Labels and their values. One without a value is left out. */
export const Facts = ({ facts }) => (
  <dl className="facts">
    {Object.entries(facts)
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
  </dl>
);
