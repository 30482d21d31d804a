import type { ComponentProps, ReactNode } from "react";
import { Text } from "./text";

const MAX_LARGE_HEADING_LENGTH = 50;

/** The title of a dialog, sheet or panel. It is smaller when a long name or path would fill many lines. */
export function Heading(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const variant = props.children.length > MAX_LARGE_HEADING_LENGTH ? "cardTitle" : "screenTitle";
  return <Text variant={variant} role="heading" {...props} />;
}
