import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { spacing } from "@/config/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface ChipGroupProps<Name extends string> {
  title: string;
  names: readonly Name[];
  selectedName: Name;
  onSelect: (name: Name) => void;
}

export function ChipGroup<Name extends string>({
  title,
  names,
  selectedName,
  onSelect,
}: ChipGroupProps<Name>): ReactNode {
  return (
    <>
      <AppText variant="bodyStrong">{title}</AppText>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {names.map((name) => (
          <Chip key={name} label={name} isSelected={name === selectedName} onPress={() => onSelect(name)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
