import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { config } from '../../app/src/config';
import { MembershipScreen } from '../../app/src/screens/Membership/MembershipScreen';
import { StorePurchases } from '../../app/src/screens/Membership/StorePurchases';
import { renderScreen } from './support/render';
import { refuse, serve } from './support/server';

const NOT_A_MEMBER = { isMember: false, memberUntil: null, subscription: null };

const member = willRenew => ({
  isMember: true,
  memberUntil: '2040-01-01T00:00:00.000Z',
  subscription: {
    planId: 'monthly',
    priceP: 14_900,
    willRenew,
    manageUrl: 'https://store.example',
  },
});

function WithHost() {
  return (
    <>
      <MembershipScreen />
      <StorePurchases />
    </>
  );
}

/** Play, where the money for a purchase arrives later. */
function slowStore(paid = []) {
  const unacknowledged = new Set(paid);
  let report;
  config.billing = {
    getPlans: async () => [{ id: 'monthly', priceP: 14_900, months: 1 }],
    purchase: () =>
      Promise.reject(
        Object.assign(new Error('Pending'), { code: 'purchasePending' }),
      ),
    acknowledge: async receipt => unacknowledged.delete(receipt),
    getUnacknowledged: async () => [...unacknowledged],
    onPurchase(callback) {
      report = callback;
    },
  };
  const complete = receipt =>
    act(async () => {
      unacknowledged.add(receipt);
      report();
    });
  return { unacknowledged, complete };
}

function serveAccepting(accepted) {
  let membership = NOT_A_MEMBER;
  serve({
    'GET /membership': () => membership,
    'POST /membership/receipt'({ body }) {
      if (body.receipt !== accepted) {
        return refuse(409, 'receiptInUse');
      }
      membership = member(true);
      return membership;
    },
  });
}

test('a pending purchase is explained, and joins and is acknowledged when its money arrives', async () => {
  const store = slowStore();
  serveAccepting('mine');
  await renderScreen(WithHost);
  await userEvent.press(await screen.findByRole('button', { name: /^Join/ }));
  await screen.findByText(/waiting for the payment/);
  await store.complete('mine');
  await screen.findByText('You’re a member');
  await waitFor(() => expect(store.unacknowledged.size).toBe(0));
});

test('of the purchases made while the app was closed, only what the server accepts is acknowledged', async () => {
  const store = slowStore(['theirs', 'mine']);
  serveAccepting('mine');
  await renderScreen(StorePurchases);
  await waitFor(() => expect([...store.unacknowledged]).toEqual(['theirs']));
});

test('a membership cancelled in the store says so after a restart', async () => {
  serve({
    'GET /membership': member(true),
    'POST /membership/refresh': member(false),
  });
  await renderScreen(MembershipScreen);
  expect(await screen.findByText('Won’t renew')).toBeOnTheScreen();
});
