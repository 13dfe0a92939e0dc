import { newId } from '../../platform/ids.js';
import { object } from '../../platform/schemas.js';
import { expectShape } from '../expectations.js';

export default [
  {
    title: 'sends one test notification to your device',
    needs: ['pushToken'],
    async run(push, { pushToken: token, platform }) {
      const notice = {
        id: newId(),
        title: 'Potli',
        text: 'This is a test.',
        about: {},
      };
      const answer = await push.send({
        devices: [{ token, platform }],
        notice,
      });
      expectShape(
        answer,
        object({ goneTokens: { type: 'array', maxItems: 0 } }),
      );
    },
  },
];
