import { apiUsage } from './activity.js';

export default {
  calls: { apiUsage: { run: apiUsage } },
  accountData: ['apiActivity'],
};
