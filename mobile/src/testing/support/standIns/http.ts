import { File } from 'expo-file-system';

import { host } from '../host';

/** React Native's FormData holds a file as `{uri, name, type}`, which the phone's network layer reads from storage. */
async function toNodeForm(form) {
  const nodeForm = new host.FormData();
  for (const { fieldName, string, uri, name, type } of form.getParts()) {
    if (uri) nodeForm.append(fieldName, new host.Blob([await new File(uri).bytes()], { type }), name);
    else nodeForm.append(fieldName, string);
  }
  return nodeForm;
}

/** The part of a phone's XMLHttpRequest that axios uses, over Node's `fetch`. */
export class PhoneRequest {
  timeout = 0;
  onloadend = null;
  #headers = {};
  #aborter = new AbortController();
  #request;
  #reply;

  open = (method, url) => void (this.#request = { method, url });
  setRequestHeader = (name, value) => void (this.#headers[name.toLowerCase()] = value);
  getAllResponseHeaders = () => [...this.#reply.headers].map((header) => header.join(': ')).join('\r\n');
  abort = () => this.#aborter.abort('abort');

  async send(data) {
    const timer = this.timeout && setTimeout(() => this.#aborter.abort('timeout'), this.timeout);
    try {
      const isForm = data instanceof FormData;
      if (isForm) delete this.#headers['content-type'];
      const body = isForm ? await toNodeForm(data) : data;
      const { method, url } = this.#request;
      this.#reply = await host.fetch(url, { method, body, headers: this.#headers, signal: this.#aborter.signal });
      this.status = this.#reply.status;
      this.response = this.responseText = await this.#reply[this.responseType === 'blob' ? 'blob' : 'text']();
    } catch {
      return this[`on${this.#aborter.signal.reason ?? 'error'}`]?.();
    } finally {
      clearTimeout(timer);
    }
    this.onloadend?.();
  }
}

export class PhoneFileReader {
  async readAsDataURL(blob) {
    this.result = `data:${blob.type};base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
}
