const { cpSync } = require('node:fs');
const path = require('node:path');

const sqliteDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
  cpSync(path.join(sqliteDirectory, fileName), path.join(__dirname, 'public/sqlite', fileName));
}
cpSync(
  require.resolve('@project-documentation/document-editor/editor.html'),
  path.join(__dirname, 'public/editor.html'),
);
