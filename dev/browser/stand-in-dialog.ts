const DIALOG_STYLE = `margin: auto; width: min(360px, 90vw); padding: 20px; border: 2px dashed GrayText;
  border-radius: 16px; font: 14px/1.5 system-ui; overflow-wrap: anywhere; pointer-events: auto`;

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = cssText;
  element.append(...children);
  return element;
}

/** Stands in for a screen of the phone's system. Resolves with the label of the pressed button, or "" after Escape. */
export function showStandInDialog(title: string, content: (Node | string)[], buttonLabels = ["Done"]): Promise<string> {
  const buttons = buttonLabels.map((label) =>
    Object.assign(createElement("button", "min-height: 44px; padding: 0 16px; font-weight: 600", label), {
      onclick: () => dialog.close(label),
    }),
  );
  const dialog: HTMLDialogElement = createElement(
    "dialog",
    DIALOG_STYLE,
    createElement("h2", "font-size: 18px; font-weight: 600", title),
    createElement("p", "margin-bottom: 12px", "Preview stand-in. On a phone, the system shows this."),
    ...content,
    createElement("div", "text-align: right", ...buttons),
  );
  dialog.ariaLabel = title;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
