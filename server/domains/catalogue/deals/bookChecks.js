export async function dealsMatchClaims({ db }) {
  const rows = await db.many`
    select id, claimed, coalesce(sum(qty), 0) as qty
    from deals left join deal_claims on deal_id = id
    group by id having claimed <> coalesce(sum(qty), 0)`;
  return rows.map(
    ({ id, claimed, qty }) =>
      `Deal ${id} has given out ${claimed}, but its shoppers have ${qty}.`,
  );
}
