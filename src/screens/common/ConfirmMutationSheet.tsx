import type { UseMutationResult } from '@tanstack/react-query';
import { ConfirmSheet } from '../../components';
import { describeError } from '../../services/api/describeError';

interface ConfirmMutationSheetProps<Data, Variables> {
  disclosure: { isOpen: boolean; close(): void };
  title: string;
  subtitle?: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  mutation: UseMutationResult<Data, Error, Variables>;
  variables: Variables;
  /** Called once the mutation has succeeded and the sheet has gone. */
  onDone(): void;
}

/** Asks before running `mutation`, and stays open while it is pending or to show its error. */
export function ConfirmMutationSheet<Data, Variables>({
  disclosure,
  mutation,
  variables,
  onDone,
  ...sheetProps
}: ConfirmMutationSheetProps<Data, Variables>) {
  function handleClosed() {
    if (mutation.isSuccess) {
      onDone();
    }
    mutation.reset();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen={disclosure.isOpen || mutation.isPending}
      isLoading={mutation.isPending}
      error={describeError(mutation.error)}
      onConfirm={() =>
        mutation.mutate(variables, { onSuccess: disclosure.close })
      }
      onClose={disclosure.close}
      onClosed={handleClosed}
    />
  );
}
