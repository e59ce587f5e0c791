import { fireEvent, screen } from "@testing-library/react-native";

export async function pressControl(name: string | RegExp, role: "button" | "radio" | "checkbox" = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
}
