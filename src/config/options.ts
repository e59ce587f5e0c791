import type { Finish, Palette, RoomType } from "@/types/api";
import type { IconName } from "@/types/icon";

export const ROOM_TYPE_ICONS: Record<RoomType, IconName> = {
  living_room: "tv-outline",
  bedroom: "bed-outline",
  kitchen: "cafe-outline",
  bathroom: "water-outline",
  dining: "restaurant-outline",
  office: "laptop-outline",
  kids_room: "balloon-outline",
};

export const PALETTE_COLORS: Record<Palette, readonly string[]> = {
  warm_neutral: ["#F3EADB", "#DFCBAE", "#BC9F7C", "#7C6249"],
  cool_gray: ["#EEF0F2", "#C8CDD3", "#8F98A2", "#4A525B"],
  earth: ["#DDC9A3", "#B98A4A", "#74713F", "#573D2B"],
  sage: ["#EEF0E4", "#C3CDB2", "#8FA283", "#4F6450"],
  ocean: ["#EAF1F1", "#A9CCD2", "#4D8CA3", "#1F3D5C"],
  terracotta: ["#F4E3D0", "#E0A982", "#C2683F", "#853B25"],
  monochrome: ["#F6F6F6", "#BDBDBD", "#616161", "#161616"],
  jewel: ["#11664F", "#1F3F86", "#7D1F3D", "#C79A3B"],
};

/** The opacity of the highlight that stands for each finish's sheen. */
export const FINISH_SHEEN: Record<Finish, number> = { matte: 0, satin: 0.35, gloss: 0.85 };
