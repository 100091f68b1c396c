// Stands in for react-native-zip-archive, over the fake disk. Like it, it takes paths as they are, without unescaping.
import { BlobReader, Uint8ArrayWriter, ZipReader } from "@zip.js/zip.js";
import { zipSync } from "fflate";
import fs from "node:fs";
import path from "node:path";
import { Platform } from "react-native";

export const BEST_SPEED = 1;

const listeners = new Set();
const report = (progress) => listeners.forEach((listener) => listener({ progress, filePath: "" }));
const pathOf = (given) => given.replace(/^file:\/\//, "");

export function subscribe(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export async function zip(source, target) {
  const folder = pathOf(source);
  const files = {};
  for (const name of fs.readdirSync(folder, { recursive: true })) {
    const file = path.join(folder, name);
    // iOS decomposes accented letters, and Android gives each folder an entry.
    if (fs.statSync(file).isFile())
      files[Platform.OS === "ios" ? name.normalize("NFD") : name] = fs.readFileSync(file);
    else if (Platform.OS === "android") files[`${name}/`] = new Uint8Array();
  }
  fs.writeFileSync(pathOf(target), zipSync(files));
  report(1);
  return target;
}

const entriesOf = (source) =>
  new ZipReader(new BlobReader(new Blob([fs.readFileSync(pathOf(source))])), {
    ...{ checkCrc32: true, checkLocalDirectory: false, useWebWorkers: false },
  }).getEntries();

export const listContents = async (source) =>
  (await entriesOf(source)).map(({ filename, uncompressedSize, compressedSize, directory, encrypted }) => ({
    ...{ path: filename, size: uncompressedSize, compressedSize },
    ...{ isDirectory: directory, isEncrypted: encrypted },
  }));

export async function unzip(source, target) {
  for (const entry of (await entriesOf(source)).filter(({ directory }) => !directory)) {
    const file = path.join(pathOf(target), entry.filename);
    if (!file.startsWith(pathOf(target))) throw new Error("Found Zip Path Traversal Vulnerability");
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, await entry.getData(new Uint8ArrayWriter()));
  }
  report(1);
  return target;
}
