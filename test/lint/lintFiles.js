import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '..', '..');
const ESLINT_PATH = path.join(REPOSITORY_ROOT, 'node_modules', 'eslint', 'bin', 'eslint.js');

function createProject(directory, sourceByPath) {
  for (const fileName of ['eslint.config.js', 'package.json']) {
    fs.copyFileSync(path.join(REPOSITORY_ROOT, fileName), path.join(directory, fileName));
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  fs.mkdirSync(path.join(directory, 'src', 'screens'), { recursive: true });
  for (const [filePath, source] of Object.entries(sourceByPath)) {
    fs.mkdirSync(path.join(directory, path.dirname(filePath)), { recursive: true });
    fs.writeFileSync(path.join(directory, filePath), source);
  }
}

/**
 * Lints `sourceByPath` in a temporary project with the repository's ESLint config. Returns a
 * function that lists the distinct IDs of the rules that a file violates.
 */
export function lintFiles(sourceByPath) {
  const directory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'keepup-lint-')));
  try {
    createProject(directory, sourceByPath);
    const { stdout, stderr } = spawnSync(process.execPath, [ESLINT_PATH, '--format', 'json'], {
      cwd: directory,
      encoding: 'utf8',
    });
    if (!stdout) {
      throw new Error(`ESLint produced no report:\n${stderr}`);
    }
    const results = JSON.parse(stdout);

    return function listViolatedRules(filePath) {
      const { messages } = results.find(
        (result) => result.filePath === path.join(directory, filePath),
      );
      return [...new Set(messages.map((message) => message.ruleId))];
    };
  } finally {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}
