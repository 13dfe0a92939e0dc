import {
  cartLine,
  cartTotals,
  linesIn,
  MAX_CART_LINES,
} from '@potli/rules/cart.js';
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { onSignOut } from '../stores/signOut';
import { showError } from '../utils/alerts';
import {
  cartQuery,
  fetchCart,
  postOrderAgain,
  putCart,
  refreshCart,
} from './cart';

/** `lines` are those of `saved`, the server's cart, with the `edits` that it has yet to confirm. */
const useCartStore = create(() => ({
  saved: { lines: [], version: 0, isMember: false },
  edits: [],
  lines: [],
}));

onSignOut(() => useCartStore.setState(useCartStore.getInitialState()));

const lineOf = (lines, productId) =>
  lines.find(line => line.productId === productId);

function applyEdit(lines, { product, qty, position = lines.length }) {
  const index = lines.findIndex(line => line.productId === product.id);
  const edited = lines.filter(line => line.productId !== product.id);
  if (qty > 0) {
    edited.splice(index < 0 ? position : index, 0, cartLine(product, qty));
  }
  return edited;
}

function update(changes) {
  const before = useCartStore.getState();
  const { saved, edits } = { ...before, ...changes };
  // An unchanged line stays the same object, so its row is not drawn again.
  const lines = edits
    .reduce(applyEdit, saved.lines)
    .map(line => replaceEqualDeep(lineOf(before.lines, line.productId), line));
  useCartStore.setState({ saved, edits, lines });
}

const editsOtherThan = settled =>
  useCartStore.getState().edits.filter(edit => !settled.includes(edit));

async function send({ saved, edits, lines }) {
  try {
    const confirmed = await putCart(lines, saved.version);
    update({ saved: confirmed, edits: editsOtherThan(edits) });
  } catch (error) {
    if (error.code !== 'cartChanged') {
      throw error;
    }
    // An order or another phone got there first. The edits go again, on top of its change.
    update({ saved: await fetchCart() });
  }
}

function takeBack(edits, error) {
  const named = edits.filter(edit =>
    error.productIds?.includes(edit.product.id),
  );
  update({ edits: editsOtherThan(named.length > 0 ? named : edits) });
  showError(error);
  refreshCart();
}

async function sendUntilSaved() {
  while (useCartStore.getState().edits.length > 0) {
    const state = useCartStore.getState();
    await send(state).catch(error => takeBack(state.edits, error));
  }
}

let saving = Promise.resolve();

/** Resolves once the server has answered for every change made so far. */
export const cartSaved = () => saving;

/** Shows at once and saves behind, one request at a time. A new line goes last, or at `position`. */
export function setCartQty(product, qty, position) {
  const { edits, lines } = useCartStore.getState();
  if (lines.length >= MAX_CART_LINES && !lineOf(lines, product.id)) {
    showError({ code: 'cartFull' });
    return;
  }
  update({ edits: [...edits, { product, qty, position }] });
  saving = saving.then(sendUntilSaved);
}

/** Gives the function that puts the line back where it was. */
export function removeFromCart(product) {
  const { lines } = useCartStore.getState();
  const line = lineOf(lines, product.id);
  setCartQty(product, 0);
  return () => setCartQty(product, line.qty, lines.indexOf(line));
}

/** Lowers each of these lines to what is in stock. */
export function keepWhatIsLeft(shortLines) {
  shortLines.forEach(({ product }) => setCartQty(product, product.stock));
  return cartSaved();
}

function afterSaving(change) {
  const changed = saving.then(change);
  saving = changed.catch(() => {});
  return changed;
}

/** Takes a code, or null for none. It throws what the server refuses. */
export const setCartCoupon = coupon =>
  afterSaving(async () => {
    const { lines, version } = await fetchCart();
    update({ saved: await putCart(lines, version, coupon) });
  });

/** Gives the order's lines that could not be added in full. */
export const addOrderToCart = orderId =>
  afterSaving(async () => {
    const { cart, short } = await postOrderAgain(orderId);
    update({ saved: cart });
    return short;
  });

/** Loads the server's cart into the store, and gives the query. */
export function useCartQuery() {
  const query = useQuery(cartQuery);
  const { data } = query;
  useLayoutEffect(() => {
    // A slow read can arrive after a later write.
    if (data?.version >= useCartStore.getState().saved.version) {
      update({ saved: data });
    }
  }, [data]);
  return query;
}

export const useCartQty = productId =>
  useCartStore(({ lines }) => lineOf(lines, productId)?.qty ?? 0);

export const useHasGroceries = () =>
  useCartStore(({ lines }) => linesIn(lines, 'grocery').length > 0);

export const useIsCartEmpty = () =>
  useCartStore(({ lines }) => lines.length === 0);

/** The lines of the cart, or of one group of it, with their `cartTotals`. */
export function useCart(group) {
  const lines = useCartStore(useShallow(state => linesIn(state.lines, group)));
  const isMember = useCartStore(state => state.saved.isMember);
  const coupon = useCartStore(state => state.saved.coupon);
  return useMemo(
    () => ({ ...cartTotals(lines, isMember, { coupon }), lines, isMember }),
    [lines, isMember, coupon],
  );
}

/** What the whole cart's groceries cost, after their share of its coupon. */
export const useGroceryTotal = () =>
  useCartStore(
    ({ lines, saved }) => cartTotals(lines, saved.isMember, saved).groceryP,
  );

export const useCartDelivery = () =>
  useCartStore(({ saved }) => saved.delivery);

/** A product as it stands for this shopper, whose own unpaid order may hold its last unit or its deal. */
export function useWithOwnHolds(product) {
  const held = useCartStore(({ saved }) =>
    saved.heldProducts?.find(({ id }) => id === product?.id),
  );
  return held
    ? { ...product, stock: held.stock, priceP: held.priceP, deal: held.deal }
    : product;
}
