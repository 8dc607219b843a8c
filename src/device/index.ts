export type * from './camera';
export type * from './components';
export type * from './Device';
export type * from './files';
export type * from './storage';
export type * from './system';
export { DeviceContext, useDevice } from './DeviceContext';
