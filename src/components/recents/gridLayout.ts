import { spacing } from "@/config/theme";

export const COLUMN_COUNT = 2;
export const CELL_PADDING = spacing.md / 2;
export const CARD_ASPECT_RATIO = 5 / 6;
