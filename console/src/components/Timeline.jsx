import { formatTime } from '../utils/time.js';
import { TwoLines } from './Table.jsx';

/** Events are `{label, note?, at}`, oldest first. */
export const Timeline = ({ events }) => (
  <ol className="timeline">
    {events.map(({ label, note, at }, index) => (
      <li key={index}>
        <TwoLines below={note}>{label}</TwoLines>
        <time dateTime={at}>{formatTime(at)}</time>
      </li>
    ))}
  </ol>
);
