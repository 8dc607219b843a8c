export { auth } from './auth';
export { common } from './common';
export { documents } from './documents';
export { errors } from './errors';
export { home } from './home';
export { time } from './time';
export { viewer } from './viewer';
