// Stands in for expo-file-system, over a real folder. Like Android, it refuses an address that java.net.URI would.
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL, URL } from "node:url";
import { Platform } from "react-native";

const ROOT = path.join(tmpdir(), `tracker-phone-${crypto.randomUUID()}`);

export const disk = {
  freeBytes: Infinity,
  /** Gives the file's address. */
  write(name, bytes) {
    const file = path.join(ROOT, name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, bytes);
    return pathToFileURL(file).href;
  },
  pathOf: (name) => path.join(ROOT, name),
  files: () =>
    (fs.existsSync(ROOT) ? fs.readdirSync(ROOT, { recursive: true }) : []).filter((name) =>
      fs.statSync(path.join(ROOT, name)).isFile(),
    ),
  erase() {
    disk.freeBytes = Infinity;
    fs.rmSync(ROOT, { recursive: true, force: true });
  },
};

class Entry {
  constructor(parent, ...names) {
    const url = new URL(parent.uri ?? parent);
    url.pathname = path.posix.join(url.pathname, ...names.map((name) => name.replaceAll("%", "%25")));
    this.uri = url.href;
  }

  get path() {
    if (Platform.OS === "android" && /[[\]^|]/.test(this.uri))
      throw new Error(`Illegal character in path: ${this.uri}`);
    return fileURLToPath(this.uri);
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get contentUri() {
    return this.uri;
  }

  get size() {
    return fs.statSync(this.path).size;
  }

  write = (bytes) => fs.writeFileSync(this.path, bytes);
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error("The destination already exists");
    fs.renameSync(this.path, destination.path);
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error("The directory already exists");
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list = () => fs.readdirSync(this.path).map((name) => new File(this, name));
}

function systemFolder(name) {
  fs.mkdirSync(disk.pathOf(name), { recursive: true });
  return new Directory(pathToFileURL(disk.pathOf(name)).href);
}

export const Paths = {
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  get cache() {
    return systemFolder("cache");
  },
  get document() {
    return systemFolder("documents");
  },
};
