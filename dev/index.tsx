import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { registerApp } from "@/registerApp";

import { isDesktopBrowser, PhoneFrame } from "./browser/PhoneFrame";
import { createDevServices } from "./devServices";

if (isDesktopBrowser()) {
  registerRootComponent(PhoneFrame);
} else {
  registerApp(createDevServices());
}
