/** Input that a rule turns down. The app words it by `code`; the API sends it as a 400. */
export class Refusal extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }
}
