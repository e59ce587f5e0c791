import { type ReactNode, useState } from "react";

import { RecentsList } from "@/components/recents/RecentsList";
import { DeleteDesignSheet } from "@/components/result/DeleteDesignSheet";
import { Screen } from "@/components/ui/Screen";
import type { DesignResponse } from "@/types/api";

export default function RecentsScreen(): ReactNode {
  // The design outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [deletion, setDeletion] = useState<{ design: DesignResponse; isOpen: boolean } | null>(null);

  return (
    <Screen>
      <RecentsList onDelete={(design) => setDeletion({ design, isOpen: true })} />
      {deletion && (
        <DeleteDesignSheet {...deletion} onClose={() => setDeletion({ ...deletion, isOpen: false })} />
      )}
    </Screen>
  );
}
