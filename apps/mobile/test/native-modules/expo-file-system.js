// The part of expo-file-system that the adapters use, on a temporary directory, with the module's own refusals.

const fs = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const rootPath = fs.mkdtempSync(path.join(tmpdir(), 'phone files '));
const toPath = (entry) => decodeURIComponent((entry.uri ?? entry).replace('file://', ''));
const joinUris = (...entries) => encodeURI(`file://${path.join(...entries.map(toPath))}`);

class Entry {
  constructor(...entries) {
    this.uri = joinUris(...entries);
  }
  get name() {
    return path.basename(toPath(this));
  }
  get parentDirectory() {
    return new Directory(path.dirname(toPath(this)));
  }
  delete() {
    fs.rmSync(toPath(this), { recursive: true });
  }
}

const getStats = (entry) => fs.statSync(toPath(entry), { throwIfNoEntry: false });

class Directory extends Entry {
  get exists() {
    return getStats(this)?.isDirectory() ?? false;
  }
  list() {
    return fs.readdirSync(toPath(this)).map((name) => new File(this, name));
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('the directory already exists');
    fs.mkdirSync(toPath(this), { recursive: Boolean(intermediates) });
  }
}

class File extends Entry {
  get exists() {
    return getStats(this)?.isFile() ?? false;
  }
  get size() {
    return getStats(this)?.size ?? 0;
  }
  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(toPath(this.parentDirectory), { recursive: true });
    fs.writeFileSync(toPath(this), '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content) {
    fs.writeFileSync(toPath(this), content);
  }
  get lastModified() {
    return getStats(this)?.mtimeMs ?? null;
  }
  async bytes() {
    return fs.readFileSync(toPath(this));
  }
  textSync() {
    return fs.readFileSync(toPath(this), 'utf8');
  }
  async copy(destination, { overwrite } = {}) {
    fs.copyFileSync(toPath(this), toPath(destination), overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
  open() {
    const descriptor = fs.openSync(toPath(this), 'r+');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = Buffer.alloc(length);
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += byteCount;
        return bytes.subarray(0, byteCount);
      },
      writeBytes: (bytes) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
  upload(url, options) {
    return module.exports.handleUpload({ url, ...options, body: this.textSync() });
  }
}

const Paths = {
  document: new Directory(rootPath, 'Documents'),
  cache: new Directory(rootPath, 'Caches'),
  join: joinUris,
  basename: (uri) => path.basename(toPath(uri)),
  info: (uri) => ({ exists: Boolean(getStats(uri)), isDirectory: getStats(uri)?.isDirectory() ?? null }),
};
Paths.cache.create();

module.exports = { Directory, File, FileMode: { ReadOnly: 'r', WriteOnly: 'w' }, Paths, handleUpload: jest.fn() };
