import { createRef, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { FormDialog } from "@/components/ui/form-dialog";
import { TextField } from "@/components/ui/text-field";
import type { PendingPrompt } from "@/core/async/prompt-queue";
import type { ChallengeRequest } from "@/core/servers/login-options";

/** Shows the server's own questions, such as a one-time code. */
export function ChallengePrompt({ request, respond }: PendingPrompt<ChallengeRequest, string[] | null>): ReactNode {
  const { t } = useTranslation();
  const { instructions, fields } = request.challenge;
  const [answers, setAnswers] = useState(fields.map(() => ""));
  const [inputRefs] = useState(() => fields.map(() => createRef<TextInput>()));

  function setAnswer(fieldIndex: number, text: string): void {
    setAnswers(answers.map((answer, index) => (index === fieldIndex ? text : answer)));
  }

  return (
    <FormDialog
      title={t("login.title", { name: request.server.name })}
      message={instructions || t("login.challengeMessage")}
      submitLabel={t("login.submit")}
      onSubmit={() => respond(answers)}
      onClose={() => respond(null)}
    >
      {fields.map(({ label, isSecret }, index) => (
        <TextField
          key={index}
          ref={inputRefs[index]}
          kind={isSecret ? "secret" : "technical"}
          autoFocus={index === 0}
          autoComplete="one-time-code"
          label={label.trim().replace(/:$/, "") || t("serverEditor.password")}
          value={answers[index]}
          onChangeText={(text) => setAnswer(index, text)}
          onSubmitEditing={() =>
            index === fields.length - 1 ? respond(answers) : inputRefs[index + 1].current?.focus()
          }
        />
      ))}
    </FormDialog>
  );
}
