async function usesMatchOrders({ db }) {
  const rows = await db.many`
    select code, max_uses - uses_left as given_out, uses from coupons, lateral (
      select count(*) as uses from orders where coupon_code = code and status <> 'cancelled') used
    where max_uses - uses_left <> uses`;
  return rows.map(
    ({ code, givenOut, uses }) =>
      `Coupon ${code} has given out ${givenOut} uses, but orders have ${uses}.`,
  );
}

async function nobodyIsOverTheLimit({ db }) {
  const rows = await db.many`
    select code, uses_per_number, string_agg(number, ', ' order by number) as numbers
    from coupons join orders on coupon_code = code and status <> 'cancelled'
    group by coupons.id, user_id having count(*) > uses_per_number`;
  return rows.map(
    ({ code, usesPerNumber, numbers }) =>
      `Coupon ${code} allows a shopper ${usesPerNumber}, but one has it on orders ${numbers}.`,
  );
}

export const bookChecks = [usesMatchOrders, nobodyIsOverTheLimit];
