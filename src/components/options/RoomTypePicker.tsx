import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { ROOM_TYPE_ICONS } from "@/config/options";
import { getKeys } from "@/utils/getKeys";

import { ChoiceStrip } from "./ChoiceStrip";
import type { PickerProps } from "./pickerProps";

const ROOM_TYPES = getKeys(ROOM_TYPE_ICONS);

export function RoomTypePicker({ value, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [initialIndex] = useState(ROOM_TYPES.findIndex((roomType) => roomType === value));

  return (
    <View role="radiogroup" aria-label={t("options.headings.roomType")}>
      <ChoiceStrip initialIndex={initialIndex}>
        {ROOM_TYPES.map((roomType) => (
          <Chip
            key={roomType}
            label={t(`catalog.roomTypes.${roomType}`)}
            icon={ROOM_TYPE_ICONS[roomType]}
            isSelected={roomType === value}
            onPress={() => onChange(roomType)}
          />
        ))}
      </ChoiceStrip>
    </View>
  );
}
