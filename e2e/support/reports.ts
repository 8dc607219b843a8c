import { expect, type Page } from '@playwright/test';
import type { ApiUser } from '../../dev/actions/accounts';
import { setDeliveryMode } from '../../dev/backend/control';
import { getText } from './phone';

export async function pressTexts(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await getText(page, text).click();
  }
}

export async function getReport(manager: ApiUser, inductionId: string) {
  const detail = await manager.api.get('/inductions/{inductionId}', {
    path: { inductionId },
  });
  return detail.report;
}

/** Moves the clock to a queued report's next attempt, and waits for that attempt to end. */
export async function runNextAttempt({ manager, clock }, inductionId: string) {
  const { attempts, nextAttemptAt } = await getReport(manager, inductionId);
  await clock.setTime(nextAttemptAt);
  await expect(async () => {
    const report = await getReport(manager, inductionId);
    expect(report.attempts).toBe(attempts + 1);
    expect(report.status).not.toBe('sending');
  }).toPass();
}

/** Rejects every attempt of a queued report, then accepts mail again. */
export async function failReport(
  { backend, manager, clock },
  inductionId: string,
) {
  await setDeliveryMode(backend, 'smtp', 'reject');
  while ((await getReport(manager, inductionId)).status === 'queued') {
    await runNextAttempt({ manager, clock }, inductionId);
  }
  await setDeliveryMode(backend, 'smtp', 'accept');
}
