import { EmailToFax } from './EmailToFax';

export default [
  {
    name: 'EmailToFax',
    component: EmailToFax,
    path: 'account/email',
    title: 'email:title',
    section: 'Account',
  },
];
