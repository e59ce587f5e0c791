import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { restoreAppState } from "@/services/restoreAppState";

import { useServices } from "./useServices";

/** Becomes true once the fonts and the stored state have loaded. */
export function useAppReady(): boolean {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, ...Ionicons.font });
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreAppState(services).finally(() => setIsRestored(true));
  }, [services]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
