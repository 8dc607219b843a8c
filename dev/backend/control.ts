import axios from 'axios';
import type { Schemas } from '../../src/services/api/types';
import type { BackendUrls } from './startBackend';

export interface Inbox {
  sms: { mobile: string; text: string }[];
  emails: {
    recipient: string;
    subject: string;
    text: string;
    html: string;
    attachments: { fileName: string }[];
  }[];
}

/** Oldest first. */
export async function readInbox({ controlUrl }: BackendUrls): Promise<Inbox> {
  return (await axios.get<Inbox>(`${controlUrl}/messages`)).data;
}

/** The server's clock runs on from `time`, in milliseconds since the epoch. */
export async function setServerTime(
  { controlUrl }: BackendUrls,
  time: number,
): Promise<void> {
  await axios.put(`${controlUrl}/clock`, { now: new Date(time).toISOString() });
}

export async function setDeliveryMode(
  { controlUrl }: BackendUrls,
  channel: 'sms' | 'smtp',
  mode: 'accept' | 'reject',
): Promise<void> {
  await axios.put(`${controlUrl}/${channel}-behavior`, { mode });
}

export async function createLogin(
  { controlUrl }: BackendUrls,
  contact: string,
): Promise<Schemas['Login']> {
  return (
    await axios.post<Schemas['Login']>(`${controlUrl}/logins`, { contact })
  ).data;
}
