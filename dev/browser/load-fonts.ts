import { Asset } from "expo-asset";
import { FONT_FAMILIES } from "@/theme/tokens";

const FONT_FILES = [
  [FONT_FAMILIES.sans, "400", require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf")],
  [FONT_FAMILIES.sans, "500", require("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf")],
  [FONT_FAMILIES.sans, "600", require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf")],
  [FONT_FAMILIES.sans, "700", require("@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf")],
  [FONT_FAMILIES.mono, "400", require("../../assets/fonts/JetBrainsMono-Regular.ttf")],
  [FONT_FAMILIES.mono, "500", require("../../assets/fonts/JetBrainsMono-Medium.ttf")],
] as const;

/** Browser counterpart of the expo-font plugin in app.json, which embeds the same files in the phone builds. */
export async function loadFonts(): Promise<void> {
  const fontFaces = FONT_FILES.map(
    ([family, weight, file]) => new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { weight }),
  );
  for (const fontFace of fontFaces) document.fonts.add(fontFace);
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
