import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names. Of two conflicting Tailwind classes, the later one wins. */
export const cn = (...classNames: ClassValue[]): string => twMerge(clsx(classNames));
