import { useQuery } from '@tanstack/react-query';
import { useSession } from '../session/SessionContext';
import type { Command } from '../sync/commands';
import { useOutboxItems } from '../sync/useOutboxItems';
import {
  buildRequirementsQuery,
  removeAcknowledged,
  removeSubmittedLicence,
  type Requirements,
} from './requirements';

/** The site's outstanding requirements, without those that an item in the outbox meets. */
export function useRequirementsQuery(siteId: string) {
  const commands = useOutboxItems().map(item => item.command);

  function applyCommand(
    requirements: Requirements,
    { kind, payload }: Command,
  ): Requirements {
    if (kind === 'acknowledge_requirement' && payload.siteId === siteId) {
      return removeAcknowledged(requirements, payload);
    }
    if (kind === 'submit_card' && payload.siteId === siteId) {
      return removeSubmittedLicence(requirements, payload.card.licenceType);
    }
    return requirements;
  }

  return useQuery({
    ...buildRequirementsQuery(useSession().api, siteId),
    select: requirements => commands.reduce(applyCommand, requirements),
  });
}
