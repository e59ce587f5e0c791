import { type ComponentProps, type PropsWithChildren, type ReactNode, useState } from "react";

import { ActionRow } from "@/components/ui/ActionRow";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { useExclusiveMutation } from "@/hooks/useExclusiveMutation";
import { getErrorMessage } from "@/services/api/errorMessage";

interface ConfirmedRowProps extends PropsWithChildren, Omit<ComponentProps<typeof ActionRow>, "onPress"> {
  confirmation: { title: string; message: string; confirmLabel: string };
  onConfirm: () => Promise<void>;
}

/** A row whose action needs confirming. A failure stays in the sheet, with `children` above it. */
export function ConfirmedRow({
  confirmation,
  onConfirm,
  children,
  ...rowProps
}: ConfirmedRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const action = useExclusiveMutation(async () => {
    await onConfirm();
    setIsOpen(false);
  });

  function openSheet(): void {
    action.reset();
    setIsOpen(true);
  }

  return (
    <>
      <ActionRow {...rowProps} onPress={openSheet} />
      <ConfirmationSheet
        {...confirmation}
        isOpen={isOpen}
        isDestructive={rowProps.isDestructive}
        isLoading={action.isPending}
        errorMessage={action.error ? getErrorMessage(action.error) : undefined}
        onConfirm={action.run}
        onClose={() => setIsOpen(action.isPending)}
      >
        {children}
      </ConfirmationSheet>
    </>
  );
}
