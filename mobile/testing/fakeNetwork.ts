// Stands in for NetInfo and for React Native's networking, over real HTTP.
import { readFileSync } from "node:fs";
import { runInThisContext } from "node:vm";
import { File } from "./fakeFileSystem";

// Expo puts its native fetch in the place of Node's.
export const nodeFetch = runInThisContext("fetch");

const listeners = new Set();
const requests = new Set();

export const network = {
  serverUrl: "http://127.0.0.1:1",
  isConnected: true,
  setConnected(isConnected) {
    network.isConnected = isConnected;
    listeners.forEach((listener) => listener({ isConnected }));
  },
  /** A process that has ended hears no more. */
  forgetProcess: () => [listeners, requests].forEach((set) => set.clear()),
};

export const netInfo = {
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    setImmediate(() => listener({ isConnected: network.isConnected }));
  },
};

/** On a phone, a file is given by its address, and a Blob is not understood. */
export class PhoneFormData extends FormData {
  append(field, { uri, name, type }) {
    super.append(field, new Blob([readFileSync(new File(uri).path)], { type }), name);
  }
}

export class PhoneRequest extends EventTarget {
  upload = new EventTarget();
  onloadend = null;
  headers = {};

  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value);
  getAllResponseHeaders = () => this.responseHeaders.map((pair) => pair.join(": ")).join("\r\n");
  abort = () => requests.delete(this);

  send(body) {
    requests.add(this);
    this.exchange(body).then(
      () => requests.delete(this) && this.onloadend(),
      () => requests.delete(this) && this.onerror(),
    );
  }

  async exchange(body) {
    if (!network.isConnected) throw new Error("There is no connection");
    const { method, headers } = this;
    // The native side writes this header itself, with the boundary.
    if (body instanceof FormData) delete headers["content-type"];
    const response = await nodeFetch(this.url, { method, headers, body });
    const bytes = Buffer.from(await response.arrayBuffer());
    this.status = response.status;
    this.responseHeaders = [...response.headers];
    this.responseText = bytes.toString();
    this.response = Uint8Array.from(bytes).buffer;
  }
}
