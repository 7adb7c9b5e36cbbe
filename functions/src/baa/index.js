import { baaRequestSchema } from '@faxwren/domain/compliance.js';
import { eraseUnsignedRequest, requestBaa } from './requests.js';

export default {
  calls: { requestBaa: { input: baaRequestSchema, run: requestBaa } },
  eraseAccount: eraseUnsignedRequest,
};
