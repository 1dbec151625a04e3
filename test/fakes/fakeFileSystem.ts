// An in-memory expo-file-system. Like the native module, it throws on a missing file or directory.
export const contentsByUri = new Map();
const directoryUris = new Set();

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

function assertExists(entry) {
  if (!entry.exists) throw new Error(`${entry.uri} does not exist.`);
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get exists() {
    return directoryUris.has(this.uri);
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
    directoryUris.add(this.uri);
  }
  list() {
    assertExists(this);
    return [...contentsByUri.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
    directoryUris.delete(this.uri);
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }
  get name() {
    return this.uri.split('/').pop();
  }
  get exists() {
    return contentsByUri.has(this.uri);
  }
  create({ intermediates, overwrite } = {}) {
    const parent = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    if (intermediates) parent.create({ idempotent: true });
    assertExists(parent);
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists.`);
    this.write('');
  }
  write(content) {
    contentsByUri.set(this.uri, content);
  }
  async move(directory) {
    assertExists(directory);
    const destination = new File(directory, this.name);
    destination.write(contentsByUri.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }
  delete() {
    assertExists(this);
    contentsByUri.delete(this.uri);
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };

export function resetFileSystem() {
  contentsByUri.clear();
  directoryUris.clear();
}
