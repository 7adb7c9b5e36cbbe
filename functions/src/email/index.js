import { emailAddressSchema, emailCodeSchema } from '@faxwren/domain/emailToFax.js';
import { adoptSignUpAddress, removeEmailAddress } from './addresses.js';
import { confirmEmailCode, sendEmailCode } from './codes.js';
import { confirmationNotices } from './confirmations.js';
import { pollMailbox, takeMail } from './mailbox.js';

async function getEmailToFax(ctx, caller) {
  await adoptSignUpAddress(ctx, await ctx.auth.getUser(caller.uid));
  return { address: ctx.settings.emailToFaxAddress };
}

export default {
  calls: {
    getEmailToFax: { run: getEmailToFax },
    // A registered address can spend credits, as a key can.
    sendEmailCode: { input: emailAddressSchema, access: 'confirmed', run: sendEmailCode },
    confirmEmailCode: { input: emailCodeSchema, run: confirmEmailCode },
    removeEmailAddress: { input: emailAddressSchema, run: removeEmailAddress },
  },
  jobs: {
    takeMail: { run: takeMail },
    sendMail: {
      run: (ctx, job) => ctx.mailer.send(job.data),
      giveUp: (ctx, { faxId }) => ctx.log.warn('email.dropped', { faxId }),
    },
  },
  notices: confirmationNotices,
  everyMinute: pollMailbox,
  faxData: ['emailConfirmations'],
  accountData: ['emailAddresses', 'emailCodes'],
};
