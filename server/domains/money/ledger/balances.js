export async function walletBalance({ db }, userId) {
  const wallet = await db.one`
    select balance_p from ledger_accounts where user_id = ${userId} and account = 'wallet'`;
  return wallet?.balanceP ?? 0;
}
