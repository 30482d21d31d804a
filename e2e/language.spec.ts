import { expect, test } from "./support/fixtures";
import { getRow } from "./support/gestures";

const DEVICE_LANGUAGE_CASES = [
  { locale: "ja-JP", languageName: "Japanese", emptyTitle: "最初のサーバーを追加", tabName: "転送" },
  {
    locale: "pt-BR",
    languageName: "Portuguese",
    emptyTitle: "Adicione seu primeiro servidor",
    tabName: "Transferências",
  },
  { locale: "zh-Hans-CN", languageName: "Chinese", emptyTitle: "添加你的第一台服务器", tabName: "传输" },
  { locale: "de-DE", languageName: "English", emptyTitle: "Add your first server", tabName: "Transfers" },
];

async function selectFrench(page) {
  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Français" }).click();
  await expect(page.getByRole("heading", { name: "Langue" })).toBeVisible();
}

for (const { locale, languageName, emptyTitle, tabName } of DEVICE_LANGUAGE_CASES) {
  test.describe(`a device set to ${locale}`, () => {
    test.use({ locale });

    test(`acceptance check 11: shows the app in ${languageName}`, async ({ page, openApp }) => {
      await openApp();

      await expect(page.getByText(emptyTitle)).toBeVisible();
      await expect(page.getByRole("tab", { name: tabName })).toBeVisible();
    });
  });
}

test("the override in Account applies at once to an open directory and its sizes", async ({ page, openBrowser }) => {
  // The two-pane layout keeps the tabs beside an open directory.
  await page.setViewportSize({ width: 1180, height: 820 });
  await openBrowser();

  await selectFrench(page);
  await page.getByRole("button", { name: "Retour" }).click();
  await page.getByRole("tab", { name: "Serveurs" }).click();

  await expect(page.getByRole("button", { name: "Envoyer" })).toBeVisible();
  await expect(getRow(page, "hero.jpg")).toContainText(/\d\sKo/);
});

test("the override in Account survives a restart", async ({ page, openApp }) => {
  await openApp();
  await selectFrench(page);

  await page.goto("/");

  await expect(page.getByText("Ajoutez votre premier serveur")).toBeVisible();
});

test("System returns to the device language", async ({ page, openApp }) => {
  await openApp();
  await selectFrench(page);

  await page.getByRole("radio", { name: "Système" }).click();

  await expect(page.getByRole("heading", { name: "Language" })).toBeVisible();
});
