// All that reads and writes zips. A browser loads it last.
export { planImport } from "@restoration/core/zips/importPlan";
export { openZip, startZip } from "../../services/zip/zips";
export { exportEverything } from "./exportEverything";
export { readImportingAccount } from "./importingAccount";
export { importZip } from "./importZip";
export { makePack } from "./makePack";
export { readZips } from "./readZips";
