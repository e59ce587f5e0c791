import "@/i18n";

import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ServicesContext } from "@/hooks/useServices";
import type { AppServices } from "@/services/appServices";

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
