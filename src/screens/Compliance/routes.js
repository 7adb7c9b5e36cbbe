import { AuditLog } from './AuditLog';
import { Baa } from './Baa';
import { DeleteAccount } from './DeleteAccount';
import { ExportFaxes } from './ExportFaxes';
import { Retention } from './Retention';

const route = (name, component, topic) => ({
  name,
  component,
  path: `account/${topic}`,
  title: `compliance:${topic}.title`,
  section: 'Account',
});

export default [
  route('Retention', Retention, 'retention'),
  route('AuditLog', AuditLog, 'audit'),
  route('Baa', Baa, 'baa'),
  route('ExportFaxes', ExportFaxes, 'export'),
  route('DeleteAccount', DeleteAccount, 'leave'),
];
