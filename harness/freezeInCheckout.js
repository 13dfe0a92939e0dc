/** A plug-in for `addServer`: the process stops dead just before it would commit a shopper's order. */
export default function freezeInCheckout({ db }) {
  const { transactionFor } = db;
  db.transactionFor = (userId, work) =>
    db.inTransaction()
      ? transactionFor(userId, work)
      : transactionFor(userId, async () => {
          const result = await work();
          await db.run`select`;
          process.kill(process.pid, 'SIGSTOP');
          return result;
        });
}
