import { networkInterfaces } from 'node:os';

export function findLanAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  if (!networkInterface) {
    throw new Error('--lan needs a network interface with an IPv4 address');
  }
  return networkInterface.address;
}
