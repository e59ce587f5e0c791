import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { english } from "./en";

void i18next.use(initReactI18next).init({
  resources: { en: { translation: english } },
  lng: getLocales()[0].languageTag,
  fallbackLng: "en",
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
