import type { ComponentType, ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { spacing } from "@/config/theme";
import { type OptionName, TOOLS } from "@/config/tools";
import { useConsent } from "@/hooks/useConsent";
import { useEarlyUpload } from "@/hooks/useEarlyUpload";
import { type ReadyDraft, useGenerateDesign } from "@/hooks/useGenerateDesign";
import { useOptionsForm } from "@/hooks/useOptionsForm";

import { ColorPicker } from "./ColorPicker";
import { FinishPicker } from "./FinishPicker";
import { GenerateFooter } from "./GenerateFooter";
import { GenerateNotice } from "./GenerateNotice";
import { PalettePicker } from "./PalettePicker";
import { PhotoLayout } from "./PhotoLayout";
import { ReplacementField } from "./ReplacementField";
import { RoomTypePicker } from "./RoomTypePicker";
import { StylePicker } from "./StylePicker";
import { UploadConsentSheet } from "./UploadConsentSheet";
import type { PickerProps } from "./pickerProps";

const PICKERS: Record<OptionName, ComponentType<PickerProps>> = {
  roomType: RoomTypePicker,
  style: StylePicker,
  palette: PalettePicker,
  colorHex: ColorPicker,
  finish: FinishPicker,
  replacementText: ReplacementField,
};

export function OptionsForm(draft: ReadyDraft): ReactNode {
  const { t } = useTranslation();
  const { tool, photo } = draft;
  const { control, handleSubmit } = useOptionsForm(tool);
  const consent = useConsent();
  const upload = useEarlyUpload(photo, consent);
  const { generateDesign, isStarting, error } = useGenerateDesign(draft, consent);

  return (
    <Screen isFullBleed>
      <PhotoLayout photo={photo} hasMask={TOOLS[tool].requiresMask}>
        {TOOLS[tool].optionNames.map((name) => {
          const Picker = PICKERS[name];
          return (
            <View key={name} style={styles.section}>
              <AppText variant="heading" role="heading">
                {t(`options.headings.${name}`)}
              </AppText>
              <Controller
                control={control}
                name={name}
                render={({ field, fieldState }) => (
                  <Picker
                    tool={tool}
                    value={field.value}
                    onChange={field.onChange}
                    errorMessage={field.value ? fieldState.error?.message : undefined}
                  />
                )}
              />
            </View>
          );
        })}
      </PhotoLayout>
      <GenerateFooter
        tool={tool}
        control={control}
        isStarting={isStarting}
        onGenerate={handleSubmit(generateDesign)}
      >
        <GenerateNotice
          photo={photo}
          consent={consent}
          upload={upload}
          error={error}
          isStarting={isStarting}
        />
      </GenerateFooter>
      <UploadConsentSheet consent={consent} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
