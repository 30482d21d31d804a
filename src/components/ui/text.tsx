import { cva, type VariantProps } from "class-variance-authority";
import type { ComponentProps, ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { cn } from "@/lib/cn";

export const MAX_FONT_SCALE = 2;

const textVariants = cva("font-sans text-foreground", {
  variants: {
    variant: {
      tabTitle: "text-[24px] font-bold leading-[30px]",
      screenTitle: "text-[18px] font-semibold leading-[24px]",
      cardTitle: "text-[15px] font-semibold leading-[20px]",
      label: "text-[14px] font-medium leading-[20px]",
      body: "text-[14px] leading-[20px]",
      subtitle: "text-[13px] leading-[18px] text-muted-foreground",
      meta: "text-[12px] leading-[16px] text-muted-foreground",
      section: "text-[12px] font-semibold uppercase leading-[16px] tracking-[0.5px] text-muted-foreground",
      mono: "font-mono text-[12px] leading-[17px]",
    },
  },
  defaultVariants: { variant: "body" },
});

type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof textVariants>;

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={cn(textVariants({ variant }), className)}
      {...props}
    />
  );
}
