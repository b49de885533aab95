import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { checkAndroidProject } from './android-project-checks';
import { createTemporaryDirectory, runExpoCli } from './expo-cli';
import { checkIosProject } from './ios-project-checks';

// Prebuild edits package.json and writes ios/ and android/, so it runs on a copy.
const projectDirectory = createTemporaryDirectory();
for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
  cpSync(name, path.join(projectDirectory, name), { recursive: true });
}
symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
runExpoCli(['prebuild', '--no-install'], projectDirectory);

checkIosProject(path.join(projectDirectory, 'ios'));
checkAndroidProject(path.join(projectDirectory, 'android'));
