// An in-memory expo-file-system. Like the real module, it throws when creating a path that exists
// or whose parent is missing, and when deleting a path that does not exist.

const CACHE_URI = 'file:///cache';
const DIRECTORY_MARKER = Symbol('directory');
const contentByUri = new Map();

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get exists() {
    return contentByUri.has(this.uri);
  }

  createWithContent(content) {
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (this.exists || !contentByUri.has(parentUri)) {
      throw new Error(`Cannot create ${this.uri}: it exists or its parent is missing`);
    }
    contentByUri.set(this.uri, content);
  }

  delete() {
    if (!this.exists) {
      throw new Error(`Cannot delete ${this.uri}: it does not exist`);
    }
    for (const uri of contentByUri.keys()) {
      if (uri === this.uri || uri.startsWith(`${this.uri}/`)) {
        contentByUri.delete(uri);
      }
    }
  }
}

export class Directory extends Entry {
  create() {
    this.createWithContent(DIRECTORY_MARKER);
  }
}

export class File extends Entry {
  get size() {
    return new TextEncoder().encode(contentByUri.get(this.uri)).length;
  }

  create() {
    this.createWithContent('');
  }

  write(content) {
    contentByUri.set(this.uri, content);
  }

  async text() {
    return contentByUri.get(this.uri);
  }

  async move(destination) {
    destination.createWithContent(await this.text());
    this.delete();
  }
}

export const Paths = { cache: new Directory(CACHE_URI) };

export function resetFileSystem() {
  contentByUri.clear();
  contentByUri.set(CACHE_URI, DIRECTORY_MARKER);
}

/** Adds a file as another native module would, and returns its URI. */
export function addCachedFile(directoryName, fileName, content) {
  const directoryUri = `${CACHE_URI}/${directoryName}`;
  contentByUri.set(directoryUri, DIRECTORY_MARKER);
  contentByUri.set(`${directoryUri}/${fileName}`, content);
  return `${directoryUri}/${fileName}`;
}

/** Returns an object that maps each file's URI to its content. */
export function readAllFiles() {
  return Object.fromEntries(
    [...contentByUri].filter(([, content]) => content !== DIRECTORY_MARKER),
  );
}
