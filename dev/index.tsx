import "@expo/metro-runtime";

import { registerApp } from "@/registerApp";
import { registerRootComponent } from "expo";

import { isDesktopBrowser, PhoneFrame } from "./browser/PhoneFrame";
import { getDevConfig } from "./devConfig";
import { createDevServices } from "./devServices";
import { DevPanel } from "./panel/DevPanel";

if (isDesktopBrowser()) {
  registerRootComponent(PhoneFrame);
} else {
  registerApp(createDevServices(), getDevConfig().isPanelVisible && <DevPanel />);
}
