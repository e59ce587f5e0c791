import type { DesignResponse } from "@/types/api";

export interface DesignSheetProps {
  design: DesignResponse;
  isOpen: boolean;
  onClose: () => void;
}
