import type { Page } from "@playwright/test";
import { getButton } from "./gestures";

interface FileZillaSite {
  name: string;
  host: string;
  port: number;
  password?: string;
}

/** Returns a FileZilla export of SFTP sites for the user "deploy". */
export function createFileZillaXml(sites: FileZillaSite[]): string {
  const servers = sites.map(
    ({ name, host, port, password = "" }) => `
    <Server>
      <Host>${host}</Host>
      <Port>${port}</Port>
      <Protocol>1</Protocol>
      <Type>0</Type>
      <User>deploy</User>
      <Pass encoding="base64">${Buffer.from(password).toString("base64")}</Pass>
      <Logontype>${password ? 1 : 2}</Logontype>
      <EncodingType>Auto</EncodingType>
      <BypassProxy>0</BypassProxy>
      <Name>${name}</Name>
      <SyncBrowsing>0</SyncBrowsing>
      <DirectoryComparison>0</DirectoryComparison>
    </Server>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n<FileZilla3 platform="mac"><Servers>${servers.join("")}</Servers></FileZilla3>`;
}

/** Presses the button that opens a file picker, and picks one file. */
export async function pickFile(page: Page, buttonName: string, name: string, content: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}
