import accountCatalog from "./account.json";
import browserCatalog from "./browser.json";
import commonCatalog from "./common.json";
import connectionCatalog from "./connection.json";
import consoleCatalog from "./console.json";
import editorCatalog from "./editor.json";
import errorsCatalog from "./errors.json";
import importCatalog from "./import.json";
import keysCatalog from "./keys.json";
import lockCatalog from "./lock.json";
import loginCatalog from "./login.json";
import plansCatalog from "./plans.json";
import processesCatalog from "./processes.json";
import serverEditorCatalog from "./server-editor.json";
import serversCatalog from "./servers.json";
import syncCatalog from "./sync.json";
import transfersCatalog from "./transfers.json";

export default {
  account: accountCatalog,
  browser: browserCatalog,
  common: commonCatalog,
  connection: connectionCatalog,
  console: consoleCatalog,
  editor: editorCatalog,
  errors: errorsCatalog,
  import: importCatalog,
  keys: keysCatalog,
  lock: lockCatalog,
  login: loginCatalog,
  plans: plansCatalog,
  processes: processesCatalog,
  serverEditor: serverEditorCatalog,
  servers: serversCatalog,
  sync: syncCatalog,
  transfers: transfersCatalog,
};
