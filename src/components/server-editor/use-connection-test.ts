import { useEffect, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { fromServerForm, type ServerForm } from "@/core/servers/server-form";
import { testConnection } from "@/core/servers/test-connection";
import { useAsyncAction } from "@/hooks/use-async-action";
import { useStores } from "@/hooks/use-stores";
import { playHaptic } from "@/lib/feedback";

export interface ConnectionTest {
  run(values: ServerForm): Promise<void>;
  isPending: boolean;
  error?: unknown;
  durationMs?: number;
}

/** A result holds for the tested values, so any change of the form hides it, also one made during the test. */
export function useConnectionTest(form: UseFormReturn<ServerForm>): ConnectionTest {
  const stores = useStores();
  const [durationMs, setDurationMs] = useState<number>();
  const [hasFormChanged, setHasFormChanged] = useState(false);
  const { run, isPending, error } = useAsyncAction(async (values: ServerForm) => {
    const { settings, credential } = fromServerForm(values);
    setHasFormChanged(false);
    setDurationMs(undefined);
    setDurationMs(await testConnection(stores, { ...settings, bookmarks: [] }, credential));
    playHaptic("success");
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => setHasFormChanged(true) }), [form]);
  return hasFormChanged ? { run, isPending } : { run, isPending, error, durationMs };
}
