export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { home } from './home';
export { time } from './time';
