import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { spacing } from "@/config/theme";

import { KeyboardAvoidingContainer } from "./KeyboardAvoidingContainer";

const WINDOW_HEIGHT = 852;
const KEYBOARD_HEIGHT = 336;

async function showKeyboard(bottomInset: number) {
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}>
      <KeyboardAvoidingContainer testID="container" />
    </SafeAreaInsetsContext>,
  );
  await fireEvent(screen.getByTestId("container"), "layout", {
    persist: jest.fn(),
    nativeEvent: { layout: { x: 0, y: 0, width: 393, height: WINDOW_HEIGHT } },
  });
  await act(() =>
    DeviceEventEmitter.emit(Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow", {
      endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    }),
  );
}

test("the keyboard shortens the content by its height", async () => {
  await showKeyboard(0);

  expect(screen.getByTestId("container")).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

test("the keyboard covers the content's padding for the bottom inset", async () => {
  await showKeyboard(34);

  expect(screen.getByTestId("container")).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - 34 + spacing.md });
});
