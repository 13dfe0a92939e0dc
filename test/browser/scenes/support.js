import { advanceTo } from '../../../harness/afterSale.js';
import { replyToTicket } from '../../../server/domains/support/index.js';
import { orderThatIs } from './orders.js';

async function answeredClaim(potli) {
  const { shopper, order } = await orderThatIs(potli, 'delivered');
  const { id } = await shopper.post('/tickets', {
    orderId: order.id,
    claim: 'notAsDescribed',
    text: 'I ordered blue shoes, but the box had a grey pair in it.',
  });
  await replyToTicket(potli.ctx, {
    ticketId: id,
    agent: 'Ravi',
    text: 'I am sorry about that. I can refund the shoes in full today. Shall I go ahead?',
  });
  await potli.advance(0);
  return { shopper, id };
}

export default {
  async support({ potli, open }) {
    const { shopper } = await answeredClaim(potli);
    await shopper.post('/tickets', { text: 'Do you deliver on Sundays?' });
    await open({ shopper, route: 'Support' });
  },

  async chooseOrder({ potli, open, t }) {
    const { shopper } = await orderThatIs(potli, 'shipped');
    const app = await open({ shopper, route: 'Support' });
    await app.tap(t('support:guarantee.claim'));
  },

  async claim({ potli, open }) {
    const { shopper, order } = await orderThatIs(potli, 'delivered');
    await open({
      shopper,
      route: 'NewTicket',
      params: { orderId: order.id, claim: 'notAsDescribed' },
    });
  },

  async ticket({ potli, open }) {
    const { shopper, id } = await answeredClaim(potli);
    await open({ shopper, route: 'Ticket', params: { id } });
  },

  async notices({ potli, open }) {
    const { shopper, order } = await orderThatIs(potli, 'shipped');
    const [newest] = (await shopper.get('/notices')).items;
    await shopper.post('/notices/read', { throughId: newest.id });
    await advanceTo(potli, order, 'delivered');
    await open({ shopper, route: 'Notices' });
  },
};
