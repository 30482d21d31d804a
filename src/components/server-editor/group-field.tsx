import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { Text } from "@/components/ui/text";
import type { ServerForm } from "@/core/servers/server-form";
import { groupServers } from "@/core/servers/server-groups";
import { useStores } from "@/hooks/use-stores";
import { FormTextField } from "./form-controls";

/** Offers the existing groups that contain the typed text. */
export function GroupField({ onSubmit }: { onSubmit(): void }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ServerForm>();
  const typedName = useWatch({ control, name: "group" }).trim();
  const suggestions = groupServers(useStore(useStores().servers), "")
    .map((group) => group.name)
    .filter((name) => name !== "" && name !== typedName && name.toLowerCase().includes(typedName.toLowerCase()));

  return (
    <View className="gap-2">
      <FormTextField name="group" label={t("serverEditor.group")} onSubmitEditing={onSubmit} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          className="-mx-5"
          contentContainerClassName="gap-2 px-5"
        >
          {suggestions.map((name) => (
            <Pressable
              key={name}
              role="button"
              onPress={() => setValue("group", name, { shouldDirty: true })}
              className="min-h-11 min-w-11 max-w-60 justify-center rounded-full bg-muted px-4 active:opacity-70"
            >
              <Text variant="label" numberOfLines={1}>
                {name}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
