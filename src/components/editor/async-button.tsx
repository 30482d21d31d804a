import type { ComponentProps, ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useAsyncAction } from "@/hooks/use-async-action";

type AsyncButtonProps = Omit<ComponentProps<typeof Button>, "onPress" | "isBusy"> & { onPress(): Promise<unknown> };

/** A Button that is busy until `onPress` settles. `onPress` reports its own failure. */
export function AsyncButton({ onPress, ...buttonProps }: AsyncButtonProps): ReactNode {
  const { run, isPending } = useAsyncAction(onPress);
  return <Button {...buttonProps} isBusy={isPending} onPress={run} />;
}
