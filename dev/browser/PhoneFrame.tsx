import { colors, shadows } from "@/config/theme";
import type { CSSProperties, ReactNode } from "react";
import { Platform } from "react-native";

const PHONE_SIZE = { width: 393, height: 852 };
const MIN_DESKTOP_WIDTH = 600;

export function isDesktopBrowser(): boolean {
  return Platform.OS === "web" && window.innerWidth >= MIN_DESKTOP_WIDTH;
}

/** Loads the app again in an iframe, so that its window size and its modals are those of a phone. */
export function PhoneFrame(): ReactNode {
  return (
    <div style={pageStyle}>
      <iframe title="Remaison" src={window.location.href} allow="camera" style={phoneStyle} />
    </div>
  );
}

const pageStyle: CSSProperties = {
  flex: 1,
  display: "grid",
  placeItems: "center",
  background: colors.disabled,
};

const phoneStyle: CSSProperties = {
  ...PHONE_SIZE,
  maxHeight: "calc(100vh - 48px)",
  border: `10px solid ${colors.textPrimary}`,
  borderRadius: 34,
  background: colors.background,
  boxShadow: shadows.raised,
};
