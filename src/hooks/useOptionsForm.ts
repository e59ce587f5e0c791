import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect } from "react";
import { type Resolver, useForm, type UseFormReturn } from "react-hook-form";

import { setDraftOptions, useDraftStore } from "@/stores/draftStore";
import type { DesignOptions, Tool } from "@/types/api";
import { createOptionsSchema } from "@/utils/optionsSchema";

/** A form that starts from the draft's options and saves each change to the draft. */
export function useOptionsForm(tool: Tool): UseFormReturn<DesignOptions> {
  const form = useForm<DesignOptions>({
    defaultValues: useDraftStore.getState().options,
    resolver: yupResolver(createOptionsSchema(tool)) as Resolver<DesignOptions>,
    mode: "onChange",
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraftOptions({ ...values }),
      }),
    [form],
  );

  return form;
}
