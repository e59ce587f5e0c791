import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { registerApp } from "@/registerApp";

import { isDesktopBrowser, PhoneFrame } from "./browser/PhoneFrame";
import { getDevConfig } from "./devConfig";
import { createDevServices } from "./devServices";
import { DevPanel } from "./panel/DevPanel";

if (isDesktopBrowser()) {
  registerRootComponent(PhoneFrame);
} else {
  registerApp(createDevServices(), getDevConfig().isPanelVisible && <DevPanel />);
}
