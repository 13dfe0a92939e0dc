const PREVIEW_LENGTH = 140;

/** The start of a message on one line, never cut inside a character. */
export function previewOf(text) {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${start}…` : start;
}

/** A tickets row as the API shows it. Send it through `ticketSchema`, which drops the inner fields. */
export const ticketView = ticket => ({
  ...ticket,
  subject: previewOf(ticket.messages[0].text),
});
