import type { ComponentProps, ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import type { DesignResponse } from "@/types/api";
import { getDesignTitle } from "@/utils/designLabels";

type DesignTitleProps = ComponentProps<typeof AppText> & { design: DesignResponse };

/** A style or color shrinks to fit a narrow tile instead of breaking inside the word. A description wraps. */
export function DesignTitle({ design, ...textProps }: DesignTitleProps): ReactNode {
  const isDescription = design.tool === "replace";
  return (
    <AppText numberOfLines={isDescription ? 2 : 1} adjustsFontSizeToFit={!isDescription} {...textProps}>
      {getDesignTitle(design)}
    </AppText>
  );
}
