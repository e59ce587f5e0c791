import type { Tool } from "@/types/api";

export interface PickerProps {
  tool: Tool;
  value: string | null | undefined;
  onChange: (value: string) => void;
  errorMessage?: string;
}
