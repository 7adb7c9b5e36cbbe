import { Developer } from './Developer';

export default [
  {
    name: 'Developer',
    component: Developer,
    path: 'developer',
    title: 'sections.Developer',
    section: 'Developer',
  },
];
